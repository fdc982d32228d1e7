import { readFileSync } from 'node:fs';
import { i18n, type Language } from '../../src/shared/infrastructure/i18n/i18n';
import { listSourceFiles } from './listSourceFiles';

interface Texts {
  [key: string]: string | Texts;
}

/** Importing one of these modules registers its namespace. */
export const LOCALE_MODULES = listSourceFiles(/\.tsx?$/).filter(filePath =>
  readFileSync(filePath, 'utf8').includes('createTranslationHook('),
);

function flattenTexts(texts: Texts, prefix: string): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** Returns every text of the app in `language`, by `namespace:path`. */
export function loadTexts(language: Language): Map<string, string> {
  LOCALE_MODULES.forEach(modulePath => jest.requireActual(modulePath));
  const textsByNamespace = i18n.getDataByLanguage(language) ?? {};
  return new Map(
    Object.entries(textsByNamespace).flatMap(([namespace, texts]) =>
      flattenTexts(texts, `${namespace}:`),
    ),
  );
}
