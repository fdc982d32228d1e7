import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    projects: typeof en;
  }
}

export const useProjectText = createTranslationHook('projects', { en, zh });
