import { readFileSync } from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../runner/paths';
import { findClassNames } from './findClassNames';
import { listSourceFiles } from './listSourceFiles';

// NativeWind's compiled rules. A warning marks a declaration that React Native lacks.
const { rules } = JSON.parse(
  readFileSync(path.join(BUILD_DIRECTORY, 'native-styles.json'), 'utf8'),
) as { rules: Record<string, { warnings?: { property?: string }[] }> };

function hasNativeStyle(className: string) {
  // Autoprefixer adds vendor-prefixed copies of supported properties.
  return (
    className in rules &&
    (rules[className].warnings ?? []).every(({ property }) =>
      property?.startsWith('-'),
    )
  );
}

test('each class name in src/ produces a native style', () => {
  const unstyledClassNames = listSourceFiles(/\.tsx?$/).flatMap(filePath =>
    findClassNames(filePath, readFileSync(filePath, 'utf8'))
      .filter(className => !hasNativeStyle(className))
      .map(name => `${path.relative(ROOT_DIRECTORY, filePath)}: ${name}`),
  );

  expect(unstyledClassNames).toEqual([]);
});

test.each([
  ['a prop', '<A contentContainerClassName="p-1 p-2" />'],
  ['a conditional', '<A className={size === "large" ? "p-1" : "p-2"} />'],
  ['a clsx call', 'clsx("p-1", size === "large" && "p-2")'],
  ['a lookup table', 'const SIZE_CLASSES = { small: "p-1", large: "p-2" }'],
])('findClassNames reads %s', (_, sourceText) => {
  expect(findClassNames('a.tsx', sourceText)).toEqual(['p-1', 'p-2']);
});

test('findClassNames reports the prefix of a name built at run time', () => {
  expect(findClassNames('a.tsx', '<A className={`bg-${tone}`} />')).toEqual([
    'bg-',
  ]);
});
