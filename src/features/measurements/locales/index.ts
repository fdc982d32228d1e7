import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    measurements: typeof en;
  }
}

export const useMeasurementText = createTranslationHook('measurements', {
  en,
  zh,
});
