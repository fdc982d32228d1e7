import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    costs: typeof en;
  }
}

export const useCostText = createTranslationHook('costs', { en, zh });
