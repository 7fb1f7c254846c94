import { getStackPorts, LOOPBACK_HOST, PROJECT_ID } from '../control/addresses';
import { createFileStore } from '../fakes/fileStore';
import { connectFirestore } from '../runner/firestore';
import { getStackPaths } from '../runner/paths';
import { createSampleContext } from './context';
import { restockSampleData } from './restock';
import { seedSampleData } from './seed';

/** The runner starts this script with the arguments `seed|restock` and the desk's port. */
async function main(): Promise<void> {
  const [task, deskPort] = process.argv.slice(2);
  const ports = getStackPorts(Number(deskPort));
  const firestore = await connectFirestore(`${LOOPBACK_HOST}:${ports.firestore}`, PROJECT_ID);
  const context = createSampleContext(firestore, createFileStore(getStackPaths(ports).fakeData));
  await (task === 'seed' ? seedSampleData(context) : restockSampleData(context));
  await firestore.terminate();
}

void main();
