import ts from 'typescript';

const CLASS_HOLDER_PATTERN = /(^c|C)lass(Names?|es)?$|CLASS(_NAMES?|ES)?$/;
const UTILITY_PATTERN =
  /^-?(bg|text|border|font|rounded|[pm][xytblr]?|gap|(min-|max-)?[wh]|size|items|justify|self|opacity)-[\w[]/;

/** Returns the sub-expressions of `node` that can become its value. */
function getValueNodes(node: ts.Node): readonly (ts.Node | undefined)[] {
  if (ts.isConditionalExpression(node)) {
    return [node.whenTrue, node.whenFalse];
  }
  if (ts.isBinaryExpression(node)) {
    const operator = node.operatorToken.getText();
    if (['+', '||', '??'].includes(operator)) {
      return [node.left, node.right];
    }
    return operator === '&&' ? [node.right] : [];
  }
  if (ts.isCallExpression(node)) {
    return node.expression.getText() === 'clsx' ? node.arguments : [];
  }
  if (ts.isArrayLiteralExpression(node)) {
    return node.elements;
  }
  if (ts.isObjectLiteralExpression(node)) {
    return node.properties
      .filter(ts.isPropertyAssignment)
      .map(property => property.initializer);
  }
  if (ts.isTemplateExpression(node)) {
    return [
      node.head,
      ...node.templateSpans.flatMap(span => [span.expression, span.literal]),
    ];
  }
  const isWrapper =
    ts.isJsxExpression(node) ||
    ts.isParenthesizedExpression(node) ||
    ts.isAsExpression(node) ||
    ts.isSatisfiesExpression(node);
  return isWrapper ? [node.expression] : [];
}

function collectClassNames(node: ts.Node | undefined): string[] {
  if (!node) {
    return [];
  }
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) {
    return node.text.split(/\s+/).filter(Boolean);
  }
  return getValueNodes(node).flatMap(collectClassNames);
}

/**
 * Returns the class names in `className` props, `clsx` calls, variables named
 * like `ICON_CLASSES`, and other strings that start with a common utility.
 */
export function findClassNames(fileName: string, sourceText: string): string[] {
  const classNames: string[] = [];
  function visitNode(node: ts.Node) {
    if (
      (ts.isJsxAttribute(node) ||
        ts.isVariableDeclaration(node) ||
        ts.isBindingElement(node) ||
        ts.isPropertyAssignment(node)) &&
      CLASS_HOLDER_PATTERN.test(node.name.getText())
    ) {
      classNames.push(...collectClassNames(node.initializer));
    } else if (
      ts.isCallExpression(node) ||
      (ts.isStringLiteral(node) && UTILITY_PATTERN.test(node.text))
    ) {
      classNames.push(...collectClassNames(node));
    }
    ts.forEachChild(node, visitNode);
  }
  visitNode(
    ts.createSourceFile(fileName, sourceText, ts.ScriptTarget.Latest, true),
  );
  return [...new Set(classNames)];
}

/** Returns the components of libraries other than React Native that get a class name, which NativeWind ignores. */
export function findUnstyledComponents(
  fileName: string,
  sourceText: string,
): string[] {
  const libraryNames = new Set<string>();
  const componentNames: string[] = [];
  function visitNode(node: ts.Node) {
    if (
      ts.isImportDeclaration(node) &&
      !/^'(\.|react-native')/.test(node.moduleSpecifier.getText())
    ) {
      node.importClause
        ?.getText()
        .match(/\w+/g)
        ?.forEach(name => libraryNames.add(name));
    } else if (
      ts.isJsxAttribute(node) &&
      CLASS_HOLDER_PATTERN.test(node.name.getText())
    ) {
      componentNames.push(node.parent.parent.tagName.getText());
    }
    ts.forEachChild(node, visitNode);
  }
  visitNode(
    ts.createSourceFile(fileName, sourceText, ts.ScriptTarget.Latest, true),
  );
  return componentNames.filter(name => libraryNames.has(name.split('.')[0]));
}
