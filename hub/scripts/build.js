import { rmSync } from 'node:fs';
import { build } from 'esbuild';

const OUTPUT_DIRECTORY = 'dist';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts'],
  outdir: OUTPUT_DIRECTORY,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Resolving hundreds of module files would dominate the start-up time.
  bundle: true,
  splitting: true,
  minifyWhitespace: true,
  minifySyntax: true,
  // Both load files of their own package at run time.
  external: ['libsql', 'ocpp-rpc'],
  // Bundled CommonJS packages call `require` for Node's built-in modules.
  banner: {
    js: "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);",
  },
});
