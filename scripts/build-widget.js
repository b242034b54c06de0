/**
 * expo-widgets runs a layout from its source text in an engine of its own, where imports are lost. This bundles the
 * layout with the evaluator into one expression. Metro runs it on every start, so the widget cannot fall behind.
 */
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { buildSync } = require('esbuild');

const FOLDER = path.dirname(require.resolve('../widgets/ios/engine-globals'));
const OUTPUT = path.join(FOLDER, 'bundle.generated.js');
const IN_ENGINE = ['@expo/ui/swift-ui', '@expo/ui/swift-ui/modifiers', 'react/jsx-runtime'];

function buildWidget() {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(FOLDER, 'Layout.tsx')],
    alias: Object.fromEntries(IN_ENGINE.map((name) => [name, path.join(FOLDER, 'engine-globals.js')])),
    bundle: true,
    minify: true,
    format: 'iife',
    globalName: 'widget',
    jsx: 'automatic',
    target: 'ios16',
    write: false,
  });
  const source = `(function () { ${outputFiles[0].text} return widget.layout; })()`;
  const text = `exports.LAYOUT_SOURCE = ${JSON.stringify(source)};\n`;
  if (!existsSync(OUTPUT) || readFileSync(OUTPUT, 'utf8') !== text) writeFileSync(OUTPUT, text);
}

module.exports = { buildWidget };
