import type { PdfViewerProps } from '../../../src/shared/ports/views';
import { useThemeColors } from '../../../src/shared/ui/theme/useThemeColors';

export function PdfViewer({ pageUrls, onError }: PdfViewerProps) {
  const colors = useThemeColors();
  return (
    <div
      className="pdf-pages"
      style={{ background: colors.muted }}
      tabIndex={0}
    >
      {pageUrls.map((url, index) => (
        <img key={url} src={url} alt={`Page ${index + 1}`} onError={onError} />
      ))}
    </div>
  );
}
