import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    progress: typeof en;
  }
}

export const useProgressText = createTranslationHook('progress', { en, zh });
