import { i18n, type Language } from '../../src/shared/infrastructure/i18n/i18n';
import { listSourceFiles } from './listSourceFiles';

interface Texts {
  [key: string]: string | Texts;
}

function flattenTexts(texts: Texts, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getTexts(language: Language) {
  return new Map(flattenTexts(i18n.getDataByLanguage(language) ?? {}));
}

function getParameterNames(text: string) {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name);
  return [...new Set(names)].sort().join();
}

// Importing a locales/index.ts registers its namespace.
const localeModules = listSourceFiles(/locales\/index\.ts$/);
localeModules.forEach(modulePath => jest.requireActual(modulePath));
const englishTexts = getTexts('en');
const chineseTexts = getTexts('zh');

test('each locales module registers a namespace of its own', () => {
  const namespaces = Object.keys(i18n.getDataByLanguage('en') ?? {});

  expect(namespaces).toHaveLength(localeModules.length);
});

test('each English key, except a singular form, has a Chinese text', () => {
  const missingKeys = [...englishTexts.keys()].filter(
    key => !key.endsWith('_one') && !chineseTexts.has(key),
  );

  expect(missingKeys).toEqual([]);
});

test('each Chinese key has an English text', () => {
  const missingKeys = [...chineseTexts.keys()].filter(
    key => !englishTexts.has(key),
  );

  expect(missingKeys).toEqual([]);
});

test('both languages interpolate the same parameters', () => {
  const mismatchedKeys = [...chineseTexts]
    .filter(
      ([key, text]) =>
        getParameterNames(text) !==
        getParameterNames(englishTexts.get(key) ?? text),
    )
    .map(([key]) => key);

  expect(mismatchedKeys).toEqual([]);
});
