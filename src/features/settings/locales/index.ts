import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    settings: typeof en;
  }
}

export const useSettingsText = createTranslationHook('settings', { en, zh });
