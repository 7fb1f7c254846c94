import type { StackPorts } from './addresses';
import { LOOPBACK_HOST } from './addresses';
import type { ControlEvent } from './contract';

const RECONNECT_DELAY_MS = 1000;

/** For browser pages. Reconnects after the runner restarts; returns the unsubscribe function. */
export function subscribeToControlEvents(
  ports: StackPorts,
  handleEvent: (event: ControlEvent) => void,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function openSocket() {
    socket = new WebSocket(`ws://${LOOPBACK_HOST}:${ports.desk}/events`);
    socket.onmessage = (message) => handleEvent(JSON.parse(String(message.data)) as ControlEvent);
    socket.onclose = () => {
      reconnectTimer = setTimeout(openSocket, RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
