import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    syncScreen: typeof en;
  }
}

export const useSyncScreenText = createTranslationHook('syncScreen', {
  en,
  zh,
});

export type SyncScreenText = ReturnType<typeof useSyncScreenText>;
