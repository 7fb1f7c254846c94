import type { Load, Offer } from '@camelbell/domain';
import type { Account, DriverAccount, StaffAccount, UserAccount } from '../../dev/scenario';
import { dumpDatabase, writeDocuments } from './databaseDump';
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

function bindAccount<Bound extends Account>(world: TestWorld, account: Bound): Bound {
  const call: Account['call'] = (name, input) => world.service.callApp(account.id, name, input);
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
  shipper: ({ world, template }, provide) => provide(bindAccount(world, template.shipper)),
  otherShipper: ({ world, template }, provide) =>
    provide(bindAccount(world, template.otherShipper)),
  driver: ({ world, template }, provide) => provide(bindAccount(world, template.driver)),
  rival: ({ world, template }, provide) => provide(bindAccount(world, template.rival)),
  load: async ({ world, shipper }, provide) => provide(await world.postLoad(shipper)),
  offer: async ({ world, driver, load }, provide) => provide(await world.quoteLoad(driver, load)),
});
