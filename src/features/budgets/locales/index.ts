import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    budgets: typeof en;
  }
}

export const useBudgetText = createTranslationHook('budgets', { en, zh });
