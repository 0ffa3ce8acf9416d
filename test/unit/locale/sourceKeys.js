// Finds the translation keys and refusal reasons that the source names.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseSync, types } from '@babel/core';

const PARSER_OPTIONS = { configFile: false, babelrc: false, parserOpts: { plugins: ['jsx'] } };
const REASON_PROPERTIES = ['reason', 'contentionReason'];
// Its `reason` is the kind of a dropout sign, not a refusal.
const NON_REFUSAL_FILE = 'foresight.js';

const listNodes = directory => {
  const nodes = [];
  for (const path of readdirSync(directory, { recursive: true }).filter(name =>
    name.endsWith('.js'),
  )) {
    const ast = parseSync(readFileSync(join(directory, path), 'utf8'), PARSER_OPTIONS);
    types.traverseFast(ast, node => {
      nodes.push({ path, node });
    });
  }
  return nodes;
};

/** The strings that an expression can yield. A template's substitutions become "*". */
const listStrings = node => {
  switch (node?.type) {
    case 'StringLiteral':
      return [node.value];
    case 'TemplateLiteral':
      return [node.quasis.map(quasi => quasi.value.cooked).join('*')];
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(listStrings);
    case 'LogicalExpression':
      return [node.left, node.right].flatMap(listStrings);
    case 'ArrayExpression':
      return node.elements.flatMap(listStrings);
    default:
      return [];
  }
};

const listReturnedStrings = ({ body }) => {
  const strings = listStrings(body);
  types.traverseFast(body, node => {
    if (types.isReturnStatement(node)) strings.push(...listStrings(node.argument));
  });
  return strings;
};

const getCalleeName = ({ callee }) => callee?.name ?? callee?.property?.name;

const listTranslationKeys = ({ node }) =>
  getCalleeName(node) === 't' ? listStrings(node.arguments[0]) : [];

const listReasons = ({ path, node }) => {
  if (path.endsWith(NON_REFUSAL_FILE)) return [];
  if (['Refusal', 'createMessage'].includes(getCalleeName(node)))
    return listStrings(node.arguments[0]);
  if (types.isObjectProperty(node) && REASON_PROPERTIES.includes(node.key.name))
    return listStrings(node.value);
  if (types.isAssignmentPattern(node) && REASON_PROPERTIES.includes(node.left.name))
    return listStrings(node.right);
  if (types.isVariableDeclarator(node) && /^get\w+Reason$/.test(node.id.name))
    return listReturnedStrings(node.init);
  return [];
};

export const scanSource = directory => {
  const nodes = listNodes(directory);
  return {
    keys: [...new Set(nodes.flatMap(listTranslationKeys))],
    reasons: [...new Set(nodes.flatMap(listReasons))],
  };
};
