import type { IncomingMessage } from 'node:http';
import cors from 'cors';
import express from 'express';
import type { WebSocket } from 'ws';
import { WebSocketServer } from 'ws';
import { isLoopbackUrl } from '../control/addresses';
import type { ControlCallName, ControlEvent, ControlInput } from '../control/contract';
import { LEDGER_TABLES } from '../fakes/bankLedger';
import { CLOCK_TABLE } from '../fakes/clock';
import { INBOX_TABLES } from '../fakes/inboxes';
import type { SmsRecord } from '../fakes/records';
import type { ControlHandlers } from './controlHandlers';
import { createControlHandlers, openDeviceTable } from './controlHandlers';
import type { Dataset } from './dataset';
import { startHttpServer } from './httpServer';
import type { Supervisor } from './supervisor';

/** False for a request that a page on another host made through the developer's browser. */
function isLoopbackRequest({ headers }: IncomingMessage): boolean {
  const origin = headers.origin ?? `http://${headers.host}`;
  return URL.canParse(origin) && isLoopbackUrl(new URL(origin));
}

function sendEvent(socket: WebSocket, event: ControlEvent): void {
  socket.send(JSON.stringify(event));
}

function dispatchCall<Name extends ControlCallName>(
  handlers: ControlHandlers,
  name: Name,
  input: unknown,
) {
  return handlers[name](input as ControlInput<Name>);
}

function createControlApp(handlers: ControlHandlers, deskDirectory: string) {
  return express()
    .use((request, response, next) => {
      if (isLoopbackRequest(request)) next();
      else response.sendStatus(403);
    })
    .use(cors(), express.json(), express.static(deskDirectory))
    .post('/control/:name', async (request, response) => {
      try {
        const name = request.params.name as ControlCallName;
        response.json(await dispatchCall(handlers, name, request.body));
      } catch (error) {
        response.status(500).type('text').send(String(error));
      }
    });
}

function watchFakes(dataset: Dataset, broadcastEvent: (event: ControlEvent) => void) {
  const { store, getStatus } = dataset;
  const recordTables = [INBOX_TABLES.mail, INBOX_TABLES.calls, ...Object.values(LEDGER_TABLES)];
  return [
    store.watchTable(CLOCK_TABLE, () => broadcastEvent({ type: 'status', status: getStatus() })),
    store.watchTable<SmsRecord>(INBOX_TABLES.sms, (sms) => broadcastEvent({ type: 'sms', sms })),
    ...recordTables.map((name) =>
      store.watchTable(name, () => broadcastEvent({ type: 'records_changed' })),
    ),
  ];
}

/** Serves the desk, the bank's checkout page, the control calls and the event socket. */
export async function startControlServer(supervisor: Supervisor, dataset: Dataset): Promise<void> {
  const { ports, paths } = supervisor;
  const handlers = createControlHandlers(ports, dataset, broadcastEvent);
  const socketServer = new WebSocketServer({
    server: await startHttpServer(supervisor, ports.desk, createControlApp(handlers, paths.desk)),
    path: '/events',
    verifyClient: ({ req }: { req: IncomingMessage }) => isLoopbackRequest(req),
  });

  function broadcastEvent(event: ControlEvent): void {
    for (const socket of socketServer.clients) sendEvent(socket, event);
  }

  socketServer.on('connection', (socket) => {
    sendEvent(socket, { type: 'status', status: dataset.getStatus() });
    for (const row of openDeviceTable(dataset.store).list()) {
      sendEvent(socket, { type: 'device_state', ...row });
    }
  });
  for (const watcher of watchFakes(dataset, broadcastEvent)) {
    supervisor.addCleanup(() => watcher.close());
  }
}
