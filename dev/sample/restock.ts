import {
  collections,
  DAY_MS,
  getChinaDayStart,
  HOUR_MS,
  MINUTE_MS,
  RefusalError,
} from '@camelbell/domain';
import type { SampleContext } from './context';
import type { LoadGroup } from './loads';
import { OPEN_LOAD_GROUPS, toLoadOverrides } from './loads';
import { addNegotiations } from './negotiations';
import { listSamplePeople } from './people';

/** Hours from the start of today in China. */
const WINDOW_START_HOURS = [32, 38, 14, 56, 19];
const WINDOW_DURATION_MS = 4 * HOUR_MS;

function getLoadingWindow(now: number, rowIndex: number, extraDays: number) {
  const startHour = WINDOW_START_HOURS[rowIndex % WINDOW_START_HOURS.length] ?? 0;
  const start = getChinaDayStart(now) + startHour * HOUR_MS;
  const load_from = start > now + HOUR_MS ? start : start + DAY_MS;
  return { load_from, load_to: load_from + WINDOW_DURATION_MS + extraDays * DAY_MS };
}

/** A developer may have deleted or suspended a sample account, which must not stop the stack. */
function logRefusal(error: unknown): void {
  if (!(error instanceof RefusalError)) throw error;
  console.warn(`Skipped sample data: ${error.message}`);
}

async function restockLoadGroup(context: SampleContext, group: LoadGroup, groupIndex: number) {
  const now = context.getTime();
  const shipper = await context.getAccount(group.shipper);
  const filter = { shipper_id: shipper.id, status: 'open' } as const;
  const openLoads = await context.listDocuments(collections.loads, filter);

  for (const [rowIndex, overrides] of group.rows.map(toLoadOverrides).entries()) {
    if (openLoads.some((load) => load.cargo_name === overrides.cargo_name)) continue;
    const window = getLoadingWindow(now, rowIndex, group.extraWindowDays ?? 0);
    // Interleaves the shippers' posting times over the last few hours.
    context.rewindClock((25 + rowIndex * 31 - groupIndex * 4) * MINUTE_MS);
    const load = await context.postLoad(shipper, { ...overrides, ...window });
    await addNegotiations(context, group.shipper, load).catch(logRefusal);
  }
}

/** Posts each sample load that is not open, and renews the sample trucks' availability. */
export async function restockSampleData(context: SampleContext): Promise<void> {
  for (const [groupIndex, group] of OPEN_LOAD_GROUPS.entries()) {
    context.rewindClock(0);
    await restockLoadGroup(context, group, groupIndex).catch(logRefusal);
  }
  for (const [index, [key, { position }]] of listSamplePeople().entries()) {
    if (!position) continue;
    context.rewindClock(index * 2 * MINUTE_MS);
    await context
      .getAccount(key)
      .then((driver) => driver.call('publishAvailability', { position }))
      .catch(logRefusal);
  }
  context.rewindClock(0);
}
