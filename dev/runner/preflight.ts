import { once } from 'node:events';
import net from 'node:net';
import which from 'which';
import { LOOPBACK_HOST } from '../control/addresses';
import { spawnCommand } from './spawnCommand';

/** A failure whose message tells the developer what to do. It is printed without a stack trace. */
export class StackError extends Error {}

export async function assertEmulatorToolsInstalled(): Promise<void> {
  // macOS has a `java` on PATH even without a JDK, so the command must be run.
  if (!(await spawnCommand('java', ['-version'], { stdio: 'ignore' }).succeeded)) {
    throw new StackError(
      'Java was not found: install a JDK (21 or later), which the Firestore emulator needs.',
    );
  }
  if (!(await which('firebase', { nothrow: true }))) {
    throw new StackError(
      'The Firebase CLI was not found: install it with "npm install --global firebase-tools".',
    );
  }
}

export async function assertPortsFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = net.createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch (cause) {
      throw new StackError(
        `Port ${port} is in use: stop the program that holds it, or set CAMELBELL_PORT to another multiple of 100.`,
        { cause },
      );
    }
    await once(server.close(), 'close');
  }
}
