import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    auth: typeof en;
  }
}

export const useAuthText = createTranslationHook('auth', { en, zh });
