import { createTranslationHook } from '../../infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    ui: typeof en;
  }
}

export const useUiText = createTranslationHook('ui', { en, zh });
