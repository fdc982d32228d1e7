import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../runner/paths';

// Xcode builds without an error when these lists disagree; the app then fails on the phone.
const XCODE_PROJECT = readTextFile('ios/Mortise.xcodeproj/project.pbxproj');
const INFO_PLIST = readTextFile('ios/Mortise/Info.plist');
const FONT_FILE_NAMES = listFileNames('assets/fonts', '.ttf');

function readTextFile(relativePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}

function listFileNames(directory: string, extension: string): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory)).filter(fileName =>
    fileName.endsWith(extension),
  );
}

function findPermissionKeys(text: string): string[] {
  return [...(text.match(/NS\w+UsageDescription/g) ?? [])].sort();
}

test.each(listFileNames('ios/Mortise', '.swift'))(
  'Xcode compiles %s',
  fileName => {
    expect(XCODE_PROJECT).toContain(`${fileName} in Sources */,`);
  },
);

test.each(FONT_FILE_NAMES)('Xcode copies %s into the app', fileName => {
  expect(XCODE_PROJECT).toContain(`${fileName} in Resources */,`);
});

test.each(FONT_FILE_NAMES)('Info.plist registers %s', fileName => {
  expect(INFO_PLIST).toContain(`<string>${fileName}</string>`);
});

test('Info.plist names the scene delegate', () => {
  expect(INFO_PLIST).toContain('$(PRODUCT_MODULE_NAME).SceneDelegate');
});

test.each(['en', 'zh-Hans'])('each permission has a text in %s', language => {
  const texts = readTextFile(`ios/Mortise/${language}.lproj/InfoPlist.strings`);

  expect(findPermissionKeys(texts)).toEqual(findPermissionKeys(INFO_PLIST));
});
