import type { Load, Offer } from '@camelbell/domain';
import type { Account, DriverAccount, StaffAccount, UserAccount } from '../../dev/scenario';
import { createServiceTransport } from '../../dev/scenario/serviceTransport';
import { dumpDatabase, writeDocuments } from './databaseDump';
import { enforceDeclaredRefusals } from './declaredRefusals';
import { test as worldTest } from './index';
import type { TestWorld } from './testWorld';
import { createTestWorld } from './testWorld';

/** Signs up the standard accounts through the real handlers and returns their documents. */
async function buildTemplate() {
  const world = await createTestWorld();
  const [staff, shipper, otherShipper, driver, rival] = await Promise.all([
    world.getStaff(),
    world.createShipper(),
    world.createShipper(),
    world.createDriver(),
    world.createDriver(),
  ]);
  const dump = await dumpDatabase(world.firestore);
  await world.close();
  return { dump, staff, shipper, otherShipper, driver, rival };
}

let templatePromise: ReturnType<typeof buildTemplate> | undefined;

/**
 * Sends the account's calls to a server instance of its own. One instance queues the offers on a
 * load, so only calls from different instances race in Firestore.
 */
export function bindToNewInstance<Bound extends Account>(world: TestWorld, account: Bound): Bound {
  const { service } = createServiceTransport(world.firestore, world);
  enforceDeclaredRefusals(service);
  const call: Account['call'] = (name, input) => service.callApp(account.id, name, input);
  return { ...account, call };
}

interface MarketFixtures {
  template: Awaited<ReturnType<typeof buildTemplate>>;
  staff: StaffAccount;
  shipper: UserAccount;
  otherShipper: UserAccount;
  driver: DriverAccount;
  /** A second driver. */
  rival: DriverAccount;
  /** The default load, posted by `shipper`. */
  load: Load;
  /** `driver`'s quote of ¥2,000 on `load`. */
  offer: Offer;
}

/** Adds verified accounts to a test's world. Copying them costs one commit instead of thirty. */
export const test = worldTest.extend<MarketFixtures>({
  template: async ({ world }, provide) => {
    templatePromise ??= buildTemplate();
    const template = await templatePromise;
    await writeDocuments(world.firestore, template.dump);
    await provide(template);
  },
  staff: ({ world, template }, provide) =>
    provide({
      ...template.staff,
      call: (name, input) => world.service.callSupport(template.staff.id, name, input),
    }),
  shipper: ({ world, template }, provide) => provide(bindToNewInstance(world, template.shipper)),
  otherShipper: ({ world, template }, provide) =>
    provide(bindToNewInstance(world, template.otherShipper)),
  driver: ({ world, template }, provide) => provide(bindToNewInstance(world, template.driver)),
  rival: ({ world, template }, provide) => provide(bindToNewInstance(world, template.rival)),
  load: async ({ world, shipper }, provide) => provide(await world.postLoad(shipper)),
  offer: async ({ world, driver, load }, provide) => provide(await world.quoteLoad(driver, load)),
});
