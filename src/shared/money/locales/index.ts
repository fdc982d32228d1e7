import { createTranslationHook } from '../../infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    money: typeof en;
  }
}

export const useMoneyText = createTranslationHook('money', { en, zh });
