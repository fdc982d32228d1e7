import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    history: typeof en;
  }
}

export const useHistoryText = createTranslationHook('history', { en, zh });
