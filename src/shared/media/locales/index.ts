import { createTranslationHook } from '../../infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    media: typeof en;
  }
}

export const useMediaText = createTranslationHook('media', { en, zh });
