import type { IncomingMessage, ServerResponse } from 'node:http';
import type { RequestHandler } from 'sirv';
import sirv from 'sirv';

/** The console shows users' text and photos, so no inline or foreign script may run in it. */
const SECURITY_HEADERS = new Map([
  [
    'Content-Security-Policy',
    "default-src 'self'; connect-src *; img-src 'self' data:; frame-ancestors 'none'",
  ],
  ['X-Content-Type-Options', 'nosniff'],
  ['Referrer-Policy', 'strict-origin'],
]);

export function createConsoleServer(directory: string) {
  // sirv lists the directory when it is created, which must not happen at module load.
  let serveFile: RequestHandler | undefined;
  return (request: IncomingMessage, response: ServerResponse): void => {
    serveFile ??= sirv(directory, { etag: true, maxAge: 0 });
    response.setHeaders(SECURITY_HEADERS);
    serveFile(request, response);
  };
}
