import type { Sequelize } from 'sequelize';
import { defineTable, type Instant, type Table } from './table.ts';

/** Apart from the user, so that deleting an account frees its e-mail at once. */
export interface CredentialRow {
  authId: string;
  email: string;
  passwordHash: string;
  resetCodeHash: string | null;
  resetCodeExpiresAt: Instant | null;
}

export function defineCredential(sequelize: Sequelize): Table<CredentialRow> {
  return defineTable<CredentialRow>(sequelize, 'credentials', {
    authId: 'key',
    email: 'text',
    passwordHash: 'text',
    resetCodeHash: 'text',
    resetCodeExpiresAt: 'number',
  });
}
