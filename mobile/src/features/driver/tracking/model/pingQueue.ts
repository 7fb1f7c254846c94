import { HOUR_MS, MAX_PINGS_PER_UPLOAD, MAX_QUEUED_PINGS } from '@camelbell/domain';
import * as v from 'valibot';
import { listUserKeys, userStorage } from '@/shared/storage';
import type { Ping } from '../lib/pingSchedule';

// Android cannot read back a large value, so each order's pings are stored in one chunk per hour.

export interface PingBatch {
  order_id: string;
  pings: Ping[];
}

const KEY_PREFIX = 'pingQueue/';
const FORMAT_VERSION = 1;
/** Thinning stops here, so that it does not run again at the next ping. */
const THINNED_PING_COUNT = MAX_QUEUED_PINGS * 0.9;

const storedChunkSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.literal(FORMAT_VERSION),
    order_id: v.string(),
    pings: v.array(
      v.object({
        lat: v.number(),
        lng: v.number(),
        speed_kmh: v.nullable(v.number()),
        recorded_at: v.number(),
      }),
    ),
  }),
);

/** Keys sort by time. */
function getChunkKey(orderId: string, ping: Ping): string {
  return `${KEY_PREFIX}${Math.floor(ping.recorded_at / HOUR_MS)}/${orderId}`;
}

function readChunk(key: string): PingBatch | null {
  const result = v.safeParse(storedChunkSchema, userStorage.getItem(key));
  return result.success ? result.output : null;
}

function writeChunk(key: string, chunk: PingBatch): void {
  if (chunk.pings.length === 0) userStorage.removeItem(key);
  else userStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, ...chunk }));
}

/** Oldest first. An unreadable chunk is skipped, so that it does not block the others. */
function listChunks(): (PingBatch & { key: string })[] {
  return listUserKeys()
    .filter((key) => key.startsWith(KEY_PREFIX))
    .sort()
    .flatMap((key) => {
      const chunk = readChunk(key);
      return chunk ? [{ ...chunk, key }] : [];
    });
}

export function countQueuedPings(): number {
  return listChunks().reduce((count, chunk) => count + chunk.pings.length, 0);
}

/** Drops every second ping of the oldest chunks once the queue exceeds MAX_QUEUED_PINGS. */
function thinQueue(): void {
  let pingCount = countQueuedPings();
  if (pingCount <= MAX_QUEUED_PINGS) return;
  for (const { key, order_id, pings } of listChunks()) {
    if (pingCount <= THINNED_PING_COUNT) return;
    const retainedPings = pings.filter((_ping, index) => index % 2 === 0);
    writeChunk(key, { order_id, pings: retainedPings });
    pingCount -= pings.length - retainedPings.length;
  }
}

export function enqueuePings({ order_id, pings }: PingBatch): void {
  for (const ping of pings) {
    const key = getChunkKey(order_id, ping);
    writeChunk(key, { order_id, pings: [...(readChunk(key)?.pings ?? []), ping] });
  }
  thinQueue();
}

/** Returns the oldest pings of one order without removing them, or null if the queue is empty. */
export function peekBatch(): PingBatch | null {
  const chunks = listChunks();
  const orderId = chunks[0]?.order_id;
  if (orderId === undefined) return null;
  const pings = chunks.flatMap((chunk) => (chunk.order_id === orderId ? chunk.pings : []));
  return { order_id: orderId, pings: pings.slice(0, MAX_PINGS_PER_UPLOAD) };
}

/** Removes exactly these pings; those enqueued since `peekBatch` remain. */
export function dequeueBatch({ order_id, pings }: PingBatch): void {
  const uploadedTimes = new Set(pings.map((ping) => ping.recorded_at));
  for (const key of new Set(pings.map((ping) => getChunkKey(order_id, ping)))) {
    const storedPings = readChunk(key)?.pings ?? [];
    const remainingPings = storedPings.filter((ping) => !uploadedTimes.has(ping.recorded_at));
    writeChunk(key, { order_id, pings: remainingPings });
  }
}
