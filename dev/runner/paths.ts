import path from 'node:path';
import type { StackPorts } from '../control/addresses';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Not a dot directory, because the Functions emulator watches no files below one. */
export const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/state');

export function getStackPaths(ports: StackPorts) {
  const root = path.join(STATE_DIRECTORY, String(ports.desk));
  return {
    root,
    emulatorData: path.join(root, 'emulator-data'),
    fakeData: path.join(root, 'fake-data'),
    functions: path.join(root, 'functions'),
    app: path.join(root, 'app'),
    console: path.join(root, 'console'),
    desk: path.join(root, 'desk'),
    logs: path.join(root, 'logs'),
  };
}

export type StackPaths = ReturnType<typeof getStackPaths>;
