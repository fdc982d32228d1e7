import { i18n } from '../../src/shared/infrastructure/i18n/i18n';
import { loadTexts, LOCALE_MODULES } from './loadTexts';

function getParameterNames(text: string) {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name);
  return [...new Set(names)].sort().join();
}

const englishTexts = loadTexts('en');
const chineseTexts = loadTexts('zh');

test('each locales module registers a namespace of its own', () => {
  const namespaces = Object.keys(i18n.getDataByLanguage('en') ?? {});

  expect(namespaces).toHaveLength(LOCALE_MODULES.length);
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

test('each English plural has a singular form', () => {
  const pluralKeys = [...englishTexts.keys()].filter(key =>
    key.endsWith('_other'),
  );

  expect(
    pluralKeys.filter(key => !englishTexts.has(key.replace(/_other$/, '_one'))),
  ).toEqual([]);
});

test('no text is empty', () => {
  const emptyKeys = [...englishTexts, ...chineseTexts].filter(
    ([, text]) => text.trim() === '',
  );

  expect(emptyKeys).toEqual([]);
});
