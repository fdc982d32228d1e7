import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    changeOrders: typeof en;
  }
}

export const useChangeOrderText = createTranslationHook('changeOrders', {
  en,
  zh,
});
