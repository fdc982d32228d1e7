import { createTranslationHook } from '../../infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    review: typeof en;
  }
}

export const useReviewText = createTranslationHook('review', { en, zh });
