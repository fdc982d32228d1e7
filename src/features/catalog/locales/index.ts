import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    catalog: typeof en;
  }
}

export const useCatalogText = createTranslationHook('catalog', { en, zh });
