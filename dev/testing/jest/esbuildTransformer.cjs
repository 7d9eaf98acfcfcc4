const { transformSync } = require('esbuild');

/** A Jest transformer that converts an ES module to CommonJS. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      format: 'cjs',
      loader: 'jsx',
      jsx: 'automatic',
      sourcemap: true,
    }),
};
