import { createTranslationHook } from '../../../infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    pricePicker: typeof en;
  }
}

export const usePricePickerText = createTranslationHook('pricePicker', {
  en,
  zh,
});
