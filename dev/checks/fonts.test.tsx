import { render, screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { StyleSheet } from 'react-native';
import { Text } from '../../src/shared/ui/Text';
import { ROOT_DIRECTORY } from '../runner/paths';

const FONT_FILE_NAMES = readdirSync(
  path.join(ROOT_DIRECTORY, 'assets/fonts'),
).filter(fileName => fileName.endsWith('.ttf'));

test.each(['regular', 'medium', 'semibold', 'bold'] as const)(
  '%s text uses a bundled font on a phone',
  weight => {
    render(<Text weight={weight}>Kitchen</Text>);

    const { fontFamily } = StyleSheet.flatten(
      screen.getByText('Kitchen').props.style,
    );

    expect(FONT_FILE_NAMES).toContain(`${fontFamily}.ttf`);
  },
);

// Android packages the whole directory, but iOS needs each file listed twice.
test.each(FONT_FILE_NAMES)('Xcode copies %s into the app', fileName => {
  expect(readIosFile('Mortise.xcodeproj/project.pbxproj')).toContain(
    `${fileName} in Resources`,
  );
});

test.each(FONT_FILE_NAMES)('Info.plist registers %s', fileName => {
  expect(readIosFile('Mortise/Info.plist')).toContain(
    `<string>${fileName}</string>`,
  );
});

function readIosFile(relativePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, 'ios', relativePath), 'utf8');
}
