import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { getBundleOptions } from './bundle';

const functionsDirectory = path.join(__dirname, '..');
const outputDirectory = path.join(functionsDirectory, 'lib');
const consoleBuildDirectory = path.join(functionsDirectory, '../console/dist');

/** Bundles the production entry, and copies the built console beside it. */
async function main(): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build(getBundleOptions(path.join(functionsDirectory, 'src/index.ts'), outputDirectory));
  await cp(consoleBuildDirectory, path.join(outputDirectory, 'console'), { recursive: true });
}

void main();
