import { createTranslationHook } from '../../infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    activity: typeof en;
  }
}

export const useActivityText = createTranslationHook('activity', { en, zh });
