import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import packageJson from '../package.json';

/** The deployed package installs its `dependencies`. All else, `domain/` included, is bundled. */
export function getBundleOptions(entryPoint: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    charset: 'utf8',
    // The place data stays in files of its own, so that a cold start does not parse it.
    loader: { '.json': 'copy' },
    sourcemap: true,
    external: Object.keys(packageJson.dependencies),
  };
}
