import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    notifications: typeof en;
  }
}

export const useNotificationText = createTranslationHook('notifications', {
  en,
  zh,
});
