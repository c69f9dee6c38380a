const path = require('node:path');
const { buildSync } = require('esbuild');

/** Joins the page's code and pdf.js into one script, which Metro ships as an asset. */
exports.buildViewerPage = () =>
  buildSync({
    entryPoints: [path.join(__dirname, 'main.web.ts')],
    outfile: path.join(__dirname, '../dist/page.ecma'),
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16', 'chrome100'],
    loader: { '.worker.min.mjs': 'text', '.css': 'text', '.wasm': 'base64', '.pfb': 'base64' },
    logLevel: 'error',
  });
