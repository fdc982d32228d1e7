import { createTranslationHook } from '../../infrastructure/i18n/i18n';
import * as core from './core';
import * as budgets from './budgets';
import * as catalog from './catalog';
import * as contracts from './contracts';
import * as designs from './designs';
import * as handover from './handover';
import * as imports from './imports';
import * as inspections from './inspections';
import * as measurements from './measurements';
import * as media from './media';
import * as notifications from './notifications';
import * as progress from './progress';
import * as projects from './projects';
import * as settings from './settings';

/** The users' words for each error code of the API. */
const en = {
  ...core.en,
  ...budgets.en,
  ...catalog.en,
  ...contracts.en,
  ...designs.en,
  ...handover.en,
  ...imports.en,
  ...inspections.en,
  ...measurements.en,
  ...media.en,
  ...notifications.en,
  ...progress.en,
  ...projects.en,
  ...settings.en,
};

const zh = {
  ...core.zh,
  ...budgets.zh,
  ...catalog.zh,
  ...contracts.zh,
  ...designs.zh,
  ...handover.zh,
  ...imports.zh,
  ...inspections.zh,
  ...measurements.zh,
  ...media.zh,
  ...notifications.zh,
  ...progress.zh,
  ...projects.zh,
  ...settings.zh,
};

declare global {
  interface TranslationResources {
    errors: typeof en;
  }
}

export const useErrorText = createTranslationHook('errors', { en, zh });
