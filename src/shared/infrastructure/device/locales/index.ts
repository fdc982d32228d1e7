import { createTranslationHook } from '../../i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    device: typeof en;
  }
}

// The only reader runs outside React and calls `i18n.t`, so the hook is not exported.
createTranslationHook('device', { en, zh });
