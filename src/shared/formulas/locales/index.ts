import { createTranslationHook } from '../../infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    formulas: typeof en;
  }
}

export const useFormulaText = createTranslationHook('formulas', { en, zh });
