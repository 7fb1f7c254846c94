import fs from 'node:fs';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import { build, context } from 'esbuild';
import { getBundleOptions } from '../../functions/scripts/bundle';
import { getLoopbackUrl } from '../control/addresses';
import type { DevFunctionsConfig } from '../functions/contract';
import { SAMPLE_PHOTO_PATH } from '../scenario/samplePhoto';
import { ROOT_DIRECTORY } from './paths';
import type { Supervisor } from './supervisor';

async function runBundler(supervisor: Supervisor, options: BuildOptions, watch: boolean) {
  await build(options);
  if (!watch) return;
  const buildContext = await context(options);
  supervisor.addCleanup(() => void buildContext.dispose());
  await buildContext.watch();
}

/** The emulator reloads the functions whenever the bundle changes. */
export function bundleFunctions(
  supervisor: Supervisor,
  watch: boolean,
  entryPoint = path.join(ROOT_DIRECTORY, 'dev/functions/index.ts'),
): Promise<void> {
  const { ports, paths } = supervisor;
  const config: DevFunctionsConfig = {
    fakeDataDirectory: paths.fakeData,
    consoleDirectory: paths.console,
    checkoutOrigin: getLoopbackUrl(ports.desk),
  };
  fs.cpSync(
    path.join(ROOT_DIRECTORY, 'functions/package.json'),
    path.join(paths.functions, 'package.json'),
  );
  const options = getBundleOptions(entryPoint, path.join(paths.functions, 'lib'));
  const define = { DEV_FUNCTIONS_CONFIG: JSON.stringify(config) };
  return runBundler(supervisor, { ...options, define, logLevel: 'warning' }, watch);
}

export function bundleDesk(supervisor: Supervisor, watch: boolean): Promise<void> {
  const options: BuildOptions = {
    absWorkingDir: path.join(ROOT_DIRECTORY, 'dev/desk'),
    entryPoints: [
      'index.html',
      'index.tsx',
      'checkout.html',
      'checkout.tsx',
      { in: SAMPLE_PHOTO_PATH, out: 'sample-photo' },
    ],
    outdir: supervisor.paths.desk,
    bundle: true,
    format: 'esm',
    loader: { '.html': 'copy', '.jpg': 'copy' },
  };
  return runBundler(supervisor, options, watch);
}
