import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    customers: typeof en;
  }
}

export const useCustomerText = createTranslationHook('customers', { en, zh });
