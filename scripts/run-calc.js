/** Runs calc.ts as one bundle. Under a TypeScript loader, each call between modules goes through a getter. */
const { compileFunction } = require('node:vm');

const { buildSync } = require('esbuild');

const { outputFiles } = buildSync({
  entryPoints: [require.resolve('./calc.ts')],
  bundle: true,
  platform: 'node',
  write: false,
});
compileFunction(outputFiles[0].text, ['require'])(require);
