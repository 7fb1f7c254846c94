import which from 'which';
import { CHROMIUM_LOOPBACK_ARGUMENTS } from '../../../dev/runner/loopback';

/** The headless shell opens a page with less than half the CPU time of the full browser. */
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium was not found: put it on PATH or set CHROMIUM_PATH to its binary.');
  }
  return { executablePath, args: CHROMIUM_LOOPBACK_ARGUMENTS };
}
