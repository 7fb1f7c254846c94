import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { Database } from '../src/platform/database';
import { grantStaffRole, revokeStaffRole } from '../src/support/staffRole';

const USAGE = `Usage:
  npm run staff -- grant  --project <id> --phone <number> --name <name>
  npm run staff -- revoke --project <id> --phone <number>`;

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, phone: { type: 'string' }, name: { type: 'string' } },
  });
  const [action] = positionals;
  const { project, phone, name } = values;
  if (!project || !phone) throw new Error(USAGE);
  const db = new Database(getFirestore(initializeApp({ projectId: project })));

  if (action === 'grant' && name) {
    const userId = await grantStaffRole(db, { phone, name }, Date.now());
    console.log(`Granted the staff role to ${name} (user ${userId}).`);
  } else if (action === 'revoke') {
    await revokeStaffRole(db, phone);
    console.log(`Revoked the staff role of ${phone}.`);
  } else {
    throw new Error(USAGE);
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
