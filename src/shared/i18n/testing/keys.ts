import path from 'node:path';
import ts from 'typescript';

export const flat = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flat(value, `${prefix}${key}.`),
  );

/** Every string literal in the app, and every text that a template's types allow it to make. */
export function textsInSource() {
  const root = path.join(__dirname, '../../../..');
  const { config } = ts.readConfigFile(path.join(root, 'tsconfig.json'), ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, root);
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();

  function valuesOf(expression) {
    const type = checker.getBaseConstraintOfType(checker.getTypeAtLocation(expression));
    return (type?.isUnion() ? type.types : [type]).flatMap((one) => one?.value ?? []);
  }
  const fill = (starts, { expression, literal }) =>
    valuesOf(expression).flatMap((value) => starts.map((start) => start + value + literal.text));

  const texts = [];
  function visit(node) {
    if (ts.isStringLiteralLike(node)) texts.push(node.text);
    if (ts.isTemplateExpression(node) && /^\w+\./.test(node.head.text)) {
      texts.push(...node.templateSpans.reduce(fill, [node.head.text]));
    }
    ts.forEachChild(node, visit);
  }
  for (const name of fileNames) visit(program.getSourceFile(name));
  return new Set(texts);
}
