const LOCAL_SOURCES =
  'data: blob: http://127.0.0.1:* ws://127.0.0.1:* http://localhost:* ws://localhost:*';

/** Firestore's transport requests this image to test the network after a connection fails. */
const FIRESTORE_PROBE_URL = 'https://www.google.com/images/cleardot.gif';

/** Blocks requests that would leave loopback, and raises a page error for an unexpected one. */
export function restrictPageToLoopback(): void {
  const policy = document.createElement('meta');
  policy.httpEquiv = 'Content-Security-Policy';
  policy.content = `connect-src ${LOCAL_SOURCES}; img-src ${LOCAL_SOURCES}`;
  document.head.append(policy);
  document.addEventListener('securitypolicyviolation', ({ blockedURI }) => {
    if (!blockedURI.startsWith(FIRESTORE_PROBE_URL)) {
      throw new Error(`Blocked a request outside loopback: ${blockedURI}`);
    }
  });
}
