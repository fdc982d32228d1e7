import { createTranslationHook } from '../../i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    sync: typeof en;
  }
}

export const useSyncText = createTranslationHook('sync', { en, zh });
