import { describe, expect, test } from 'vitest';
import type { AccessRow } from './accessTable';
import { ACCESS_TABLE, TABLE_DOCUMENTS } from './accessTable';
import type { RulesProject } from './environment';
import { setUpRulesProject, USER_DOCUMENTS, USERS } from './environment';

const NOBODY_ALLOWED = { get: [], list: [], create: [], update: [], delete: [] };

/** Tries every operation as every actor, and restores the document afterwards. */
async function probeAccess(project: RulesProject, { path, data }: AccessRow) {
  const { listAllowedActors } = project;
  const adminRef = project.getAdminFirestore().doc(path);
  const original = (await adminRef.get()).data() ?? data;

  const [get, list] = await Promise.all([
    listAllowedActors((client) => client.doc(path).get()),
    listAllowedActors((client) => client.doc(path).parent.get()),
  ]);
  const update = await listAllowedActors((client) => client.doc(path).update(data));
  const deleters = await listAllowedActors((client) => client.doc(path).delete());
  await adminRef.delete();
  const create = await listAllowedActors((client) => client.doc(path).set(data));
  await adminRef.set(original);
  return { get, list, create, update, delete: deleters };
}

describe('live users', () => {
  const project = setUpRulesProject(TABLE_DOCUMENTS);

  test.for(ACCESS_TABLE)('have the listed access to $path', async (row) => {
    expect(await probeAccess(project, row)).toEqual({ ...NOBODY_ALLOWED, ...row.allowed });
  });
});

describe("deleted users' tokens", () => {
  const deletedUsers = USERS.map((id) => [
    `users/${id}`,
    { ...USER_DOCUMENTS[`users/${id}`], deleted_at: 1 },
  ]);
  const project = setUpRulesProject({ ...TABLE_DOCUMENTS, ...Object.fromEntries(deletedUsers) });
  const clientRows = ACCESS_TABLE.filter(({ allowed }) => allowed.get);

  test.for(clientRows)('have no access to $path', async (row) => {
    expect(await probeAccess(project, row)).toEqual(NOBODY_ALLOWED);
  });
});
