import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { getLoopbackUrl, LOOPBACK_HOST } from '../control/addresses';

/** Every setting that keeps development and tests from contacting another host. */

export const CHROMIUM_LOOPBACK_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
];

/** Answers 404 to the requests that a tool cannot be told to skip. Returns its port. */
async function startRequestSink(): Promise<number> {
  const server = http.createServer((_request, response) => {
    response.writeHead(404, { Connection: 'close' }).end();
  });
  await once(server.listen(0, LOOPBACK_HOST).unref(), 'listening');
  return (server.address() as AddressInfo).port;
}

let sinkPortPromise: Promise<number> | undefined;

/** Sets the variables in `process.env`, so that child processes inherit them. */
export async function applyLoopbackEnvironment(): Promise<void> {
  sinkPortPromise ??= startRequestSink();
  const sinkPort = await sinkPortPromise;
  Object.assign(process.env, {
    METADATA_SERVER_DETECTION: 'none',
    // Function workers ignore METADATA_SERVER_DETECTION.
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${sinkPort}`,
    CLOUD_SECRET_MANAGER_URL: getLoopbackUrl(sinkPort),
    VSCODE_WEBHOOK_PORT: String(sinkPort),
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  });
}

/**
 * Writes a Firebase CLI configuration with no login, no analytics and a fresh message of the day
 * below `directory`. Returns the variable that selects it.
 */
export function createFirebaseCliEnvironment(directory: string) {
  const configHome = path.join(directory, 'cli-config');
  fs.mkdirSync(path.join(configHome, 'configstore'), { recursive: true });
  fs.writeFileSync(
    path.join(configHome, 'configstore/firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
  return { XDG_CONFIG_HOME: configHome };
}
