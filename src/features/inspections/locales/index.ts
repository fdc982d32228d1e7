import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    inspections: typeof en;
  }
}

export const useInspectionText = createTranslationHook('inspections', {
  en,
  zh,
});
