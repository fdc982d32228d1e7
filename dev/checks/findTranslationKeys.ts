import path from 'node:path';
import ts from 'typescript';
import { ROOT_DIRECTORY } from '../runner/paths';

export interface KeyUsage {
  /** `namespace:path`. The path is the name of the argument's type if that is not a literal. */
  key: string;
  filePath: string;
}

function createProgram(filePaths: string[]): ts.Program {
  const configPath = path.join(ROOT_DIRECTORY, 'tsconfig.json');
  const { config } = ts.readConfigFile(configPath, ts.sys.readFile);
  const { options } = ts.parseJsonConfigFileContent(
    config,
    ts.sys,
    ROOT_DIRECTORY,
  );
  return ts.createProgram(filePaths, options);
}

/** Returns each string that a value of `type`, or an element of it, can be. */
function listValues(checker: ts.TypeChecker, type: ts.Type): string[] {
  if (type.isUnion()) {
    return type.types.flatMap(member => listValues(checker, member));
  }
  if (checker.isArrayLikeType(type)) {
    return listValues(checker, type.getNumberIndexType()!);
  }
  return [type.isStringLiteral() ? type.value : checker.typeToString(type)];
}

/** Returns the keys that `call` can translate, or none if it does not call a `t` function. */
function listCallKeys(
  checker: ts.TypeChecker,
  call: ts.CallExpression,
): string[] {
  const calleeType = checker.getTypeAtLocation(call.expression);
  if (calleeType.getSymbol()?.name !== 'TFunction') {
    return [];
  }
  const [keyArgument, optionsArgument] = call.arguments;
  const namespaceOption = optionsArgument?.getText().match(/\bns: '(\w+)'/);
  const [namespaceType] = checker.getTypeArguments(
    calleeType as ts.TypeReference,
  );
  const namespace =
    namespaceOption?.[1] ?? listValues(checker, namespaceType)[0];
  return listValues(checker, checker.getTypeAtLocation(keyArgument)).map(key =>
    key.includes(':') ? key : `${namespace}:${key}`,
  );
}

/**
 * Returns the keys that the files translate. It reads the types of the arguments, so a key
 * such as `roles.${role}` gives one usage for each value of the API's enum.
 */
export function findTranslationKeys(filePaths: string[]): KeyUsage[] {
  const program = createProgram(filePaths);
  const checker = program.getTypeChecker();
  const usages: KeyUsage[] = [];
  for (const absolutePath of filePaths) {
    const filePath = path.relative(ROOT_DIRECTORY, absolutePath);
    const visitNode = (node: ts.Node) => {
      // Resolving the type of every callee would take as long as a type check.
      if (
        ts.isCallExpression(node) &&
        /^(i18n\.)?t([A-Z]\w*)?$/.test(node.expression.getText())
      ) {
        usages.push(
          ...listCallKeys(checker, node).map(key => ({ key, filePath })),
        );
      }
      ts.forEachChild(node, visitNode);
    };
    visitNode(program.getSourceFile(absolutePath)!);
  }
  return usages;
}
