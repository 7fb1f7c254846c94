import fs from 'node:fs';
import path from 'node:path';
import type { RulesTestContext, RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import type { Firestore as AdminFirestore } from 'firebase-admin/firestore';
import { afterAll, beforeAll } from 'vitest';
import { ROOT_DIRECTORY } from '../../dev/runner/paths';
import type { DatabaseDump } from '../support/databaseDump';
import { writeDocuments } from '../support/databaseDump';
import { createEmptyProject } from '../support/testProject';

export type Client = ReturnType<RulesTestContext['firestore']>;

/** An actor's name is also its user id. `rival` is a driver who has quoted on the same load. */
export const USERS = [
  'shipper',
  'driver',
  'rival',
  'otherShipper',
  'otherDriver',
  'staff',
] as const;
export const ACTORS = [...USERS, 'signedOut'] as const;
export type Actor = (typeof ACTORS)[number];

export const USER_DOCUMENTS: DatabaseDump = {
  'users/shipper': { role: 'shipper', deleted_at: null },
  'users/driver': { role: 'driver', deleted_at: null },
  'users/rival': { role: 'driver', deleted_at: null },
  'users/otherShipper': { role: 'shipper', deleted_at: null },
  'users/otherDriver': { role: 'driver', deleted_at: null },
  'users/staff': { role: null, deleted_at: null },
  'staff/staff': { name: '小周' },
};

/** Returns false if the rules deny `request`. Any other failure is thrown. */
export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'permission-denied') {
      return false;
    }
    throw error;
  }
}

/** Gives the enclosing suite a project with the real rules, the users and `documents`. */
export function setUpRulesProject(documents: DatabaseDump) {
  const clientsByActor = new Map<Actor, Client>();
  let environment: RulesTestEnvironment;
  let adminFirestore: AdminFirestore;

  beforeAll(async () => {
    const { projectId, firestore } = await createEmptyProject();
    adminFirestore = firestore;
    const rules = fs.readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
    await writeDocuments(adminFirestore, { ...USER_DOCUMENTS, ...documents });
  });

  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
    await adminFirestore.terminate();
  });

  function getClient(actor: Actor): Client {
    const client = clientsByActor.get(actor) ?? createContext(actor).firestore();
    clientsByActor.set(actor, client);
    return client;
  }

  function createContext(actor: Actor): RulesTestContext {
    if (actor === 'signedOut') return environment.unauthenticatedContext();
    return environment.authenticatedContext(actor);
  }

  async function listAllowedActors(sendRequest: (client: Client) => Promise<unknown>) {
    const verdicts = await Promise.all(
      ACTORS.map((actor) => isAllowed(sendRequest(getClient(actor)))),
    );
    return ACTORS.filter((_, index) => verdicts[index]);
  }

  return { getClient, listAllowedActors, getAdminFirestore: () => adminFirestore };
}

export type RulesProject = ReturnType<typeof setUpRulesProject>;
