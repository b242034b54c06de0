/** Reads Swift with tree-sitter's grammar. It finds faults of syntax, and none of type. */
import { readFileSync } from 'node:fs';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

const descendants = (node) => [node, ...node.children().flatMap(descendants)];

/** The lines at which the parser skipped text or had to make up a token. */
export const syntaxFaults = (source) =>
  descendants(parse('swift', source).root())
    .filter((node) => node.kind() === 'ERROR' || (node.isLeaf() && node.text() === ''))
    .map((node) => node.range().start.line + 1);

/** The stored properties of each struct in a file, as `{ Struct: { property: 'Type' } }`. */
export function structsIn(file) {
  const root = parse('swift', readFileSync(file, 'utf8')).root();
  const ofKind = (node, kind) => node.findAll({ rule: { kind } });
  const property = (node) => [node.field('name').text(), ofKind(node, 'type_annotation')[0].text().replace(': ', '')];
  return Object.fromEntries(
    ofKind(root, 'class_declaration')
      .filter((node) => node.field('declaration_kind').text() === 'struct')
      .map((node) => [
        node.field('name').text(),
        Object.fromEntries(ofKind(node, 'property_declaration').map(property)),
      ]),
  );
}
