import { readdirSync, readFileSync } from 'node:fs';
import { parseSync, traverse } from '@babel/core';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

const ICON_IDENTIFIER = /icons?(_?names?)?$/i;

/** The string literals that `node` can evaluate to or contain as values. */
const listStrings = node => {
  switch (node?.type) {
    case 'StringLiteral':
      return [node.value];
    case 'JSXExpressionContainer':
      return listStrings(node.expression);
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(listStrings);
    case 'LogicalExpression':
      return [node.left, node.right].flatMap(listStrings);
    case 'ArrayExpression':
      return node.elements.flatMap(listStrings);
    case 'ObjectExpression':
      // A nested object is a set of props; its `icon` is visited as a property.
      return node.properties
        .filter(({ value }) => value?.type !== 'ObjectExpression')
        .flatMap(({ value }) => listStrings(value));
    default:
      return [];
  }
};

/** Finds the literals in <Icon name>, and in props, properties and variables named like `icon`. */
const findIconNames = path => {
  const names = [];
  const collectNames = (identifier, value) => {
    if (ICON_IDENTIFIER.test(identifier.name)) names.push(...listStrings(value));
  };
  const ast = parseSync(readFileSync(path, 'utf8'), {
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
  });
  traverse(ast, {
    JSXAttribute: ({ node, parent }) =>
      collectNames(node.name.name === 'name' ? parent.name : node.name, node.value),
    ObjectProperty: ({ node }) => collectNames(node.key, node.value),
    VariableDeclarator: ({ node }) => collectNames(node.id, node.init),
    AssignmentPattern: ({ node }) => collectNames(node.left, node.right),
  });
  return names.map(name => ({ name, path }));
};

test('every icon name in src/ is in the icon font', () => {
  const usages = readdirSync('src', { recursive: true })
    .filter(path => path.endsWith('.js'))
    .flatMap(path => findIconNames(`src/${path}`));
  expect(usages.length).toBeGreaterThan(50);
  expect(usages.filter(({ name }) => !(name in glyphMap))).toEqual([]);
});

test('every tab icon has an outline variant', () => {
  const outlineNames = findIconNames('src/navigation/TabButton.js').map(
    ({ name }) => `${name}-outline`,
  );
  expect(outlineNames).toContain('home-outline');
  expect(outlineNames.filter(name => !(name in glyphMap))).toEqual([]);
});
