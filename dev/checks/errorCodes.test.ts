import { readFileSync } from 'node:fs';
import { listFiles, listSourceFiles } from './listSourceFiles';
import { loadTexts } from './loadTexts';

const SERVER_CODE_PATTERNS = [
  // ConflictError("code", …)
  /(?<!Field)Error\(\s*"([a-z_]+)"/g,
  // super().__init__("code", …) in a subclass of an error without a field.
  /__init__\(\s*"([a-z_]+)"(?!,\s*"[a-z_]+")/g,
  // InvalidFieldError(field, "code", …) and its subclasses.
  /(?:InvalidFieldError|__init__)\(\s*[^,()=]+,\s*"([a-z_]+)"/g,
  /(?:create_field_error|FieldMessage)\(\s*"([a-z_]+)"/g,
];
const APP_CODE_PATTERNS = [
  /\bcode: '([a-z_]+)'/g,
  /getFieldErrorMessage\(\s*'([a-z_]+)'/g,
];

/** Codes that the app never passes to `getErrorMessage` or `getFieldErrorMessage`. */
const UNDISPLAYED_CODES = [
  // Zod's own issue code.
  'custom',
  // Only an image or a download receives it, and then renews its URL.
  'url_expired',
  // Only import rows have these, which IssueRow describes.
  'ambiguous_number',
  'foreign_currency',
  'formula_error',
];

function readFiles(filePaths: string[]): string {
  return filePaths.map(filePath => readFileSync(filePath, 'utf8')).join('\n');
}

function findCodes(sourceText: string, patterns: RegExp[]): string[] {
  const matches = patterns.flatMap(pattern => [
    ...sourceText.matchAll(pattern),
  ]);
  return [...new Set(matches.map(([, code]) => code))];
}

const serverText = readFiles(listFiles('server/mortise', /\.py$/));
const appText = readFiles(listSourceFiles(/\.tsx?$/));
const translatedCodes = [...loadTexts('en').keys()]
  .filter(key => key.startsWith('errors:'))
  .map(key => key.replace(/^errors:(fields\.)?/, ''));
/** `stage_not_` for the server's f"stage_not_{state}". */
const codePrefixes = findCodes(serverText, [/Error\(\s*f"([a-z_]+_)\{/g]);

test.each([
  ['server', serverText, SERVER_CODE_PATTERNS],
  ['app', appText, APP_CODE_PATTERNS],
])('each error code of the %s has a text', (_, sourceText, patterns) => {
  const untranslatedCodes = findCodes(sourceText, patterns).filter(
    code =>
      !translatedCodes.includes(code) && !UNDISPLAYED_CODES.includes(code),
  );

  expect(untranslatedCodes).toEqual([]);
});

test('each error code that the server builds from a prefix has a text', () => {
  const untranslatedPrefixes = codePrefixes.filter(
    prefix => !translatedCodes.some(code => code.startsWith(prefix)),
  );

  expect(untranslatedPrefixes).toEqual([]);
});

test('each error text has a code that the server or the app uses', () => {
  const unusedCodes = translatedCodes.filter(
    code =>
      !serverText.includes(`"${code}"`) &&
      !appText.includes(`'${code}'`) &&
      !codePrefixes.some(prefix => code.startsWith(prefix)),
  );

  expect(unusedCodes).toEqual([]);
});
