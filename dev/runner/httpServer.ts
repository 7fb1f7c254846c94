import { once } from 'node:events';
import http from 'node:http';
import { LOOPBACK_HOST } from '../control/addresses';
import type { Supervisor } from './supervisor';

export async function startHttpServer(
  supervisor: Supervisor,
  port: number,
  handleRequest: http.RequestListener,
): Promise<http.Server> {
  const server = http.createServer(handleRequest).listen(port, LOOPBACK_HOST);
  supervisor.addCleanup(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return server;
}
