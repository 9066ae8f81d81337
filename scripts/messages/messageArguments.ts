import { uniq } from 'es-toolkit';
import { IntlMessageFormat } from 'intl-messageformat';

type MessageElement = ReturnType<IntlMessageFormat['getAst']>[number];

/** Values of the parser's `TYPE`, which intl-messageformat does not export. */
const ELEMENT_TYPES = { literal: 0, select: 5 };

function hasType({ type }: { type: number }, typeName: keyof typeof ELEMENT_TYPES): boolean {
  return type === ELEMENT_TYPES[typeName];
}

function flattenElement(element: MessageElement): MessageElement[] {
  const branches = 'options' in element ? Object.values(element.options) : [];
  return [element, ...branches.flatMap(({ value }) => value.flatMap(flattenElement))];
}

function parseElements(pattern: string): MessageElement[] {
  try {
    const format = new IntlMessageFormat(pattern, 'en-US', undefined, { ignoreTag: true });
    return format.getAst().flatMap(flattenElement);
  } catch (cause) {
    throw new SyntaxError(`pattern is not ICU message syntax: ${pattern}`, { cause });
  }
}

/** Returns the sorted names of the values that the ICU message `pattern` needs. */
export function listArgumentNames(pattern: string): string[] {
  const names = parseElements(pattern).flatMap((element) =>
    'value' in element && !hasType(element, 'literal') ? [element.value] : [],
  );
  return uniq(names).sort();
}

/** Returns the sorted case names of every `select` in the ICU message `pattern`. */
export function listSelectCases(pattern: string): string[] {
  const caseNames = parseElements(pattern).flatMap((element) =>
    'options' in element && hasType(element, 'select') ? Object.keys(element.options) : [],
  );
  return uniq(caseNames).sort();
}
