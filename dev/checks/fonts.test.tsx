import { render, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { StyleSheet } from 'react-native';
import { Text } from '../../src/shared/ui/Text';
import { ROOT_DIRECTORY } from '../runner/paths';

const FONT_FILE_NAMES = readdirSync(path.join(ROOT_DIRECTORY, 'assets/fonts'));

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
