import type { Ports, Settings } from '../ports/types';
import type { Database } from './database';

/** The part of Firebase Auth that the server uses. */
export interface AuthProvider {
  createCustomToken(userId: string): Promise<string>;
  deleteUser(userId: string): Promise<void>;
}

export interface ServerContext {
  db: Database;
  auth: AuthProvider;
  ports: Ports;
  settings: Settings;
}
