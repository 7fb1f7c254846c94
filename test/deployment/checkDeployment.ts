import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/control/addresses';
import { applyLoopbackEnvironment } from '../../dev/runner/loopback';
import { ROOT_DIRECTORY } from '../../dev/runner/paths';
import { spawnCommand } from '../../dev/runner/spawnCommand';
import packageJson from '../../functions/package.json';
import { ensureFirestoreEmulator } from '../support/firestoreEmulator';
import { createTestWorld } from '../support/testWorld';
import { assertManifest } from './manifest';

/** Checks that the output of `npm run build` installs and runs outside the checkout. */

const FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');

/** Added to functions/.env.example. The probe's calls use neither the gateway nor SMTP. */
const PROBE_SETTINGS = {
  GATEWAY_URL: `https://${LOOPBACK_HOST}`,
  SMTP_HOST: LOOPBACK_HOST,
  GATEWAY_SECRET: 'g'.repeat(32),
  HASH_KEY: 'h'.repeat(32),
  SMTP_PASSWORD: 'password',
};

async function runCommand(cwd: string, command: string, args: string[], env = {}): Promise<void> {
  const { succeeded } = spawnCommand(command, args, { cwd, env, stdio: 'inherit' });
  assert.ok(await succeeded, `${command} ${args.join(' ')} failed in cwd=${cwd}`);
}

async function installPackage(packageDirectory: string): Promise<void> {
  for (const [name, version] of Object.entries(packageJson.dependencies)) {
    assert.match(version, /^\d/, `${name} needs an exact version, because no lockfile is deployed`);
  }
  for (const name of ['package.json', 'lib']) {
    const sourcePath = path.join(FUNCTIONS_DIRECTORY, name);
    fs.cpSync(sourcePath, path.join(packageDirectory, name), { recursive: true });
  }
  await runCommand(packageDirectory, 'npm', ['install', '--ignore-scripts', '--no-audit']);
}

/** Runs the program with which the Firebase CLI discovers the functions. */
async function checkDiscovery(packageDirectory: string): Promise<void> {
  const manifestPath = path.join(packageDirectory, 'manifest.json');
  await runCommand(packageDirectory, 'node_modules/.bin/firebase-functions', [], {
    GCLOUD_PROJECT: PROJECT_ID,
    FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath,
  });
  assertManifest(JSON.parse(fs.readFileSync(manifestPath, 'utf8')));
}

async function runProbe(packageDirectory: string): Promise<void> {
  const stopEmulator = await ensureFirestoreEmulator();
  const world = await createTestWorld();
  try {
    const shipper = await world.createShipper();
    const args = [
      `--env-file=${path.join(FUNCTIONS_DIRECTORY, '.env.example')}`,
      path.join(__dirname, 'probe.mjs'),
      shipper.id,
    ];
    const env = { ...PROBE_SETTINGS, GCLOUD_PROJECT: world.projectId };
    await runCommand(packageDirectory, process.execPath, args, env);
  } finally {
    await world.close();
    await stopEmulator();
  }
}

async function main(): Promise<void> {
  const packageDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'camelbell-functions-'));
  try {
    await installPackage(packageDirectory);
    // After the installation, because it puts npm in offline mode.
    await applyLoopbackEnvironment();
    await checkDiscovery(packageDirectory);
    await runProbe(packageDirectory);
    console.log('functions/ installs on its own, declares its functions and answers requests.');
  } finally {
    fs.rmSync(packageDirectory, { recursive: true });
  }
}

void main();
