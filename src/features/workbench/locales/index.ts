import { createTranslationHook } from '../../../shared/infrastructure/i18n/i18n';
import { en } from './en';
import { zh } from './zh';

declare global {
  interface TranslationResources {
    workbench: typeof en;
  }
}

export const useWorkbenchText = createTranslationHook('workbench', { en, zh });
