import { createTranslationHook } from '../infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    common: typeof en;
  }
}

export const useCommonText = createTranslationHook('common', { en, zh });
