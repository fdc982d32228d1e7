import { createTranslationHook } from '../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    app: typeof en;
  }
}

export const useAppText = createTranslationHook('app', { en, zh });
