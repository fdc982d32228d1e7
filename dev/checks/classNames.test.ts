import { readFileSync } from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../runner/paths';
import { findClassNames, findUnstyledComponents } from './findClassNames';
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

test('no component that NativeWind does not style gets a class name', () => {
  const componentNames = listSourceFiles(/\.tsx$/).flatMap(filePath =>
    findUnstyledComponents(filePath, readFileSync(filePath, 'utf8')).map(
      name => `${path.relative(ROOT_DIRECTORY, filePath)}: ${name}`,
    ),
  );

  expect(componentNames).toEqual([]);
});

test('findUnstyledComponents reports only the components of other libraries', () => {
  const sourceText = `
    import { View } from 'react-native';
    import Svg from 'react-native-svg';
    import { Card } from './Card';
    <View className="p-1"><Card className="p-1" /><Svg className="p-1" /></View>`;

  expect(findUnstyledComponents('a.tsx', sourceText)).toEqual(['Svg']);
});

test.each([
  ['a prop', '<A contentContainerClassName="p-1 p-2" />'],
  ['a conditional', '<A className={size === "large" ? "p-1" : "p-2"} />'],
  ['a clsx call', 'clsx("p-1", size === "large" && "p-2")'],
  ['an array', 'clsx(["p-1", isLarge && "p-2"])'],
  ['the keys of a clsx object', 'clsx({ "p-1": isSmall, "p-2": isLarge })'],
  ['a concatenation', '<A className={"p-1 " + (custom ?? "p-2")} />'],
  ['a default value', 'function A({ className = "p-1 p-2" }) {}'],
  ['a return value', 'function getPadding() { return "p-1 p-2"; }'],
  ['a lookup table', 'const SIZE_CLASSES = { small: "p-1", large: "p-2" }'],
])('findClassNames reads %s', (_, sourceText) => {
  expect(findClassNames('a.tsx', sourceText)).toEqual(['p-1', 'p-2']);
});

test('findClassNames reports the prefix of a name built at run time', () => {
  expect(findClassNames('a.tsx', '<A className={`bg-${tone}`} />')).toEqual([
    'bg-',
  ]);
});
