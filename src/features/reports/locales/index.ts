import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    reports: typeof en;
  }
}

export const useReportText = createTranslationHook('reports', { en, zh });
