import { findTranslationKeys } from './findTranslationKeys';
import { listSourceFiles } from './listSourceFiles';
import { loadTexts } from './loadTexts';

/** The server names these keys at run time. errorCodes.test.ts checks the first group. */
const RUNTIME_KEY_PREFIXES = ['errors:', 'activity:fields.', 'activity:kinds.'];

const definedKeys = [...loadTexts('en').keys()].map(key =>
  key.replace(/_(one|other)$/, ''),
);
const usages = findTranslationKeys(listSourceFiles(/\.tsx?$/));

/** With `returnObjects`, one key reads a whole group of texts. */
function isTextRead(definedKey: string, usedKey: string): boolean {
  return definedKey === usedKey || definedKey.startsWith(`${usedKey}.`);
}

test('each key that the code can translate has a text', () => {
  const undefinedUsages = usages.filter(
    ({ key }) => !definedKeys.some(definedKey => isTextRead(definedKey, key)),
  );

  expect(undefinedUsages).toEqual([]);
});

test('each text is used', () => {
  const unusedKeys = definedKeys.filter(
    definedKey =>
      !RUNTIME_KEY_PREFIXES.some(prefix => definedKey.startsWith(prefix)) &&
      !usages.some(({ key }) => isTextRead(definedKey, key)),
  );

  expect(unusedKeys).toEqual([]);
});
