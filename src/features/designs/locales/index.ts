import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    designs: typeof en;
  }
}

export const useDesignText = createTranslationHook('designs', { en, zh });
