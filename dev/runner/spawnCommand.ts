import type { SpawnOptions } from 'node:child_process';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';

/** Finds the installed packages' commands too. `options.env` extends this process's variables. */
export function spawnCommand(command: string, args: string[], options: SpawnOptions) {
  const PATH = [path.join(ROOT_DIRECTORY, 'node_modules/.bin'), process.env.PATH].join(
    path.delimiter,
  );
  const child = spawn(command, args, { ...options, env: { ...process.env, PATH, ...options.env } });
  const succeeded = once(child, 'exit').then(
    ([exitCode]) => exitCode === 0,
    () => false,
  );
  return { child, succeeded };
}
