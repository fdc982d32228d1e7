import { createTranslationHook } from '../../infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    pickers: typeof en;
  }
}

export const usePickerText = createTranslationHook('pickers', { en, zh });
