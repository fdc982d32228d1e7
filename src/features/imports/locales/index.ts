import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    imports: typeof en;
  }
}

export const useImportText = createTranslationHook('imports', { en, zh });
