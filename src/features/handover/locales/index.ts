import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    handover: typeof en;
  }
}

export const useHandoverText = createTranslationHook('handover', { en, zh });
