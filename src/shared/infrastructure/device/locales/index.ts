import { createTranslationHook } from '../../i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    device: typeof en;
  }
}

export const useDeviceText = createTranslationHook('device', { en, zh });
