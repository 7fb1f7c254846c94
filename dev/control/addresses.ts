/** A stack is the emulators, the app, the console and the desk on one block of loopback ports. */

export const LOOPBACK_HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-camelbell';
export const FUNCTIONS_REGION = 'asia-east2';

/** The first port of each block. The blocks differ, so that tests can run beside `npm run dev`. */
export const DEFAULT_PORTS = { devStack: 5100, testStack: 5200, firestoreOnly: 5300, bench: 5400 };

const PORT_BLOCK_SIZE = 100;

/** `port` is any port of the block, so a page finds its stack from `location.port`. */
export function getStackPorts(port: number) {
  const basePort = port - (port % PORT_BLOCK_SIZE);
  return {
    desk: basePort,
    app: basePort + 1,
    console: basePort + 2,
    auth: basePort + 3,
    firestore: basePort + 4,
    functions: basePort + 5,
    firestoreWebSocket: basePort + 6,
    hub: basePort + 7,
    logging: basePort + 8,
    eventarc: basePort + 9,
    tasks: basePort + 10,
  };
}

export type StackPorts = ReturnType<typeof getStackPorts>;

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export function getFunctionUrl(ports: StackPorts, functionName: string): string {
  return `${getLoopbackUrl(ports.functions)}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}

export function isLoopbackUrl(url: URL): boolean {
  return [LOOPBACK_HOST, 'localhost', '[::1]'].includes(url.hostname);
}

/** `token` is a custom token from `verifyCode`; the page signs in with it before it renders. */
export function getPhoneUrl(ports: StackPorts, device: string, token?: string): string {
  const query = new URLSearchParams(token ? { device, token } : { device });
  return `${getLoopbackUrl(ports.app)}/?${query.toString()}`;
}

export function getConsoleUrl(ports: StackPorts, token?: string): string {
  const query = token ? `?${new URLSearchParams({ token }).toString()}` : '';
  return `${getLoopbackUrl(ports.console)}/${query}`;
}

/** Chromium allows six connections per host, and the desk's two phones hold those of 127.0.0.1. */
export function getStandaloneAppUrl(ports: StackPorts): string {
  return `http://localhost:${ports.app}/`;
}
