import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    contracts: typeof en;
  }
}

export const useContractText = createTranslationHook('contracts', { en, zh });
