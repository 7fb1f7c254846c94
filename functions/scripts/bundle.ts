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
    sourcemap: true,
    external: Object.keys(packageJson.dependencies),
  };
}
