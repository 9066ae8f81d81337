import path from 'node:path';
import ts from 'typescript';

/** Packages are not loaded: the names of a call's values never depend on them. */
const COMPILER_OPTIONS: ts.CompilerOptions = {
  jsx: ts.JsxEmit.Preserve,
  lib: ['lib.es5.d.ts'],
  module: ts.ModuleKind.Preserve,
  noResolve: true,
  types: [],
};

export interface MessageUse {
  catalogKey: string;
  /** "Button.tsx:12" */
  location: string;
  /** The values that `t()` is passed, or that the type of `defineMessage()` makes callers pass. */
  valueNames: string[];
}

function listPassedNames(call: ts.CallExpression, checker: ts.TypeChecker): string[] {
  const values = call.arguments[1];
  const properties = values ? checker.getTypeAtLocation(values).getProperties() : [];
  return properties.map(({ name }) => name);
}

function listStringLiterals(type: ts.Type): string[] {
  const memberTypes = type.isUnion() ? type.types : [type];
  return memberTypes.filter((member) => member.isStringLiteral()).map(({ value }) => value);
}

function listDeclaredNames(call: ts.CallExpression, checker: ts.TypeChecker): string[] {
  const property = checker.getTypeAtLocation(call).getProperty('argumentName');
  return property ? listStringLiterals(checker.getTypeOfSymbol(property)) : [];
}

const NAME_READERS_BY_CALLEE = new Map([
  ['t', listPassedNames],
  ['translateMessage', listPassedNames],
  ['defineMessage', listDeclaredNames],
]);

function readCall(call: ts.CallExpression, checker: ts.TypeChecker): MessageUse[] {
  const calleeName = ts.isIdentifier(call.expression) ? call.expression.text : '';
  const listValueNames = NAME_READERS_BY_CALLEE.get(calleeName);
  const [message] = call.arguments;
  if (!listValueNames || !message) return [];

  const sourceFile = call.getSourceFile();
  const { line: lineIndex } = sourceFile.getLineAndCharacterOfPosition(call.getStart());
  return listStringLiterals(checker.getTypeAtLocation(message)).map((catalogKey) => ({
    catalogKey,
    location: `${path.basename(sourceFile.fileName)}:${lineIndex + 1}`,
    valueNames: listValueNames(call, checker),
  }));
}

/** Returns each use of a message in the TypeScript files under `sourceDirectory`, except tests. */
export function extractMessageUses(sourceDirectory: string): MessageUse[] {
  const filePaths = ts.sys.readDirectory(sourceDirectory, ['.ts', '.tsx'], ['**/*.test.*']);
  const program = ts.createProgram(filePaths, COMPILER_OPTIONS);
  const checker = program.getTypeChecker();

  const uses: MessageUse[] = [];
  function visitNode(node: ts.Node): void {
    if (ts.isCallExpression(node)) uses.push(...readCall(node, checker));
    ts.forEachChild(node, visitNode);
  }
  program.getSourceFiles().forEach(visitNode);
  return uses;
}
