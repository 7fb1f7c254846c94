import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { StackPorts } from '../control/addresses';
import { getStackPorts } from '../control/addresses';
import { applyLoopbackEnvironment } from './loopback';
import type { StackPaths } from './paths';
import { getStackPaths, ROOT_DIRECTORY } from './paths';
import { assertPortsFree, StackError } from './preflight';
import { spawnCommand } from './spawnCommand';

const POLL_INTERVAL_MS = 200;
const STARTUP_TIMEOUT_MS = 300_000;
const SHUTDOWN_TIMEOUT_MS = 60_000;
const LOG_TAIL_LINE_COUNT = 20;

interface ProcessSpec {
  /** Names the log file. */
  name: string;
  command: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string>;
}

/** Owns the ports, the child processes and the servers of one stack. */
export class Supervisor {
  readonly ports: StackPorts;
  readonly paths: StackPaths;
  private readonly abortController = new AbortController();
  private readonly cleanups: (() => unknown)[] = [];
  private stopPromise: Promise<void> | undefined;

  /** CAMELBELL_PORT overrides `defaultPort`. */
  constructor(defaultPort: number) {
    this.ports = getStackPorts(Number(process.env.CAMELBELL_PORT ?? defaultPort));
    this.paths = getStackPaths(this.ports);
  }

  /** Aborts when the stack stops or one of its services exits. */
  get signal(): AbortSignal {
    return this.abortController.signal;
  }

  /** Call it first: until it resolves, the state directory may belong to a running stack. */
  async prepare(): Promise<void> {
    await assertPortsFree(Object.values(this.ports));
    await applyLoopbackEnvironment();
    fs.rmSync(this.paths.logs, { recursive: true, force: true });
    fs.mkdirSync(this.paths.logs, { recursive: true });
  }

  /** Cleanups run in reverse order of registration. */
  addCleanup(cleanup: () => unknown): void {
    this.cleanups.push(cleanup);
  }

  getLogPath(name: string): string {
    return path.join(this.paths.logs, `${name}.log`);
  }

  /** Starts a process that must run until the stack stops. */
  startService(spec: ProcessSpec): void {
    void this.spawnProcess(spec).then(() => this.abortController.abort(this.createExitError(spec)));
  }

  /** Runs a process to its end, and rejects if it fails. */
  async runTask(spec: ProcessSpec): Promise<void> {
    const succeeded = await this.spawnProcess(spec);
    this.signal.throwIfAborted();
    if (!succeeded) throw this.createExitError(spec);
  }

  async waitUntil(description: string, isMet: () => boolean | Promise<boolean>): Promise<void> {
    const deadline = Date.now() + STARTUP_TIMEOUT_MS;
    while (!(await isMet())) {
      this.signal.throwIfAborted();
      if (Date.now() > deadline) {
        throw new StackError(`Timed out waiting until ${description}; see ${this.paths.logs}.`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  stop(): Promise<void> {
    this.stopPromise ??= this.runCleanups();
    return this.stopPromise;
  }

  private async runCleanups(): Promise<void> {
    this.abortController.abort();
    while (this.cleanups.length > 0) await this.cleanups.pop()?.();
  }

  private spawnProcess({ name, command, args, cwd = ROOT_DIRECTORY, env }: ProcessSpec) {
    this.signal.throwIfAborted();
    const logDescriptor = fs.openSync(this.getLogPath(name), 'a');
    const { child, succeeded } = spawnCommand(command, args, {
      cwd,
      env,
      stdio: ['ignore', logDescriptor, logDescriptor],
      // In its own process group it gets only our SIGINT, not also the terminal's. A second signal
      // makes the Firebase CLI exit before it has exported its data.
      detached: true,
    });
    fs.closeSync(logDescriptor);
    const interruptChild = () => child.killed || child.kill('SIGINT');
    // Covers an exit that skips `stop`, such as a crash of this process.
    process.once('exit', interruptChild);
    child.once('exit', () => process.off('exit', interruptChild));
    this.addCleanup(async () => {
      const killTimer = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
      interruptChild();
      await succeeded;
      clearTimeout(killTimer);
    });
    return succeeded;
  }

  private createExitError({ name }: ProcessSpec): StackError {
    const logPath = this.getLogPath(name);
    const lines = fs.readFileSync(logPath, 'utf8').trimEnd().split('\n');
    const logTail = lines.slice(-LOG_TAIL_LINE_COUNT).join('\n');
    return new StackError(`The ${name} process failed. The end of ${logPath}:\n${logTail}`);
  }
}
