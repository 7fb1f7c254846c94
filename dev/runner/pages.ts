import path from 'node:path';
import express from 'express';
import { getLoopbackUrl, LOOPBACK_HOST } from '../control/addresses';
import { startHttpServer } from './httpServer';
import { ROOT_DIRECTORY } from './paths';
import type { Supervisor } from './supervisor';

const EXPO = { name: 'app', command: 'expo', cwd: path.join(ROOT_DIRECTORY, 'dev/app') };
const VITE = { name: 'console', command: 'vite', cwd: path.join(ROOT_DIRECTORY, 'console') };
const VITE_CONFIG_ARGS = ['--config', path.join(ROOT_DIRECTORY, 'dev/console/vite.config.mts')];

function waitForPort(supervisor: Supervisor, port: number): Promise<void> {
  return supervisor.waitUntil(`port ${port} answers`, () =>
    fetch(getLoopbackUrl(port), { method: 'HEAD' }).then(
      () => true,
      () => false,
    ),
  );
}

/** Metro bundles on the first request, which would otherwise be the first visitor's. */
async function warmAppBundle({ ports, signal }: Supervisor): Promise<void> {
  const appUrl = getLoopbackUrl(ports.app);
  const html = await (await fetch(appUrl, { signal })).text();
  for (const [, scriptPath = ''] of html.matchAll(/<script src="([^"]+)"/g)) {
    await (await fetch(new URL(scriptPath, appUrl), { signal })).arrayBuffer();
  }
}

/** Serves the app with Metro and the console with Vite, both with hot reload. */
export async function startPageServers(supervisor: Supervisor): Promise<void> {
  const { ports } = supervisor;
  supervisor.startService({ ...EXPO, args: ['start', '--localhost', '--port', `${ports.app}`] });
  supervisor.startService({
    ...VITE,
    args: [...VITE_CONFIG_ARGS, '--host', LOOPBACK_HOST, '--port', `${ports.console}`],
  });
  await waitForPort(supervisor, ports.console);
  await waitForPort(supervisor, ports.app);
  await warmAppBundle(supervisor);
}

/** Builds the app and the console once and serves the output. */
export async function serveBuiltPages(supervisor: Supervisor): Promise<void> {
  const { ports, paths } = supervisor;
  await Promise.all([
    supervisor.runTask({
      ...EXPO,
      args: ['export', '--platform', 'web', '--no-minify', '--output-dir', paths.app],
    }),
    supervisor.runTask({
      ...VITE,
      args: ['build', ...VITE_CONFIG_ARGS, '--outDir', paths.console, '--emptyOutDir'],
    }),
  ]);
  await startHttpServer(supervisor, ports.app, express().use(express.static(paths.app)));
  await startHttpServer(supervisor, ports.console, express().use(express.static(paths.console)));
}
