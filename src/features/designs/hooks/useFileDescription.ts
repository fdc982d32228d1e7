import { isPdf, type DesignFile } from '../domain/design';
import { useDesignText } from '../locales';

/** Returns a function that gives text such as `PDF · 3 pages`. */
export function useFileDescription(): (file: DesignFile) => string {
  const t = useDesignText();
  return file =>
    isPdf(file)
      ? t('pdfPageCount', { count: file.pageUrls.length })
      : t('picture');
}
