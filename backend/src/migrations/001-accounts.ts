import { createTable, type MigrationContext } from './table.ts';

export async function createAccountTables(context: MigrationContext): Promise<void> {
  await createTable(context, 'users', {
    columns: `
      id CHAR(36) PRIMARY KEY,
      authId CHAR(36) NOT NULL UNIQUE,
      displayName VARCHAR(30),
      avatarKey CHAR(32),
      goal VARCHAR(140),
      role VARCHAR(16) NOT NULL,
      points INTEGER NOT NULL,
      createdAt BIGINT NOT NULL,
      deletionRequestedAt BIGINT,
      erasedAt BIGINT`,
    indexes: { by_role: 'role', to_erase: 'erasedAt, deletionRequestedAt' },
  });
  await createTable(context, 'credentials', {
    columns: `
      authId CHAR(36) PRIMARY KEY,
      email VARCHAR(254) NOT NULL UNIQUE,
      passwordHash VARCHAR(100) NOT NULL,
      resetCodeHash CHAR(64),
      resetCodeExpiresAt BIGINT,
      FOREIGN KEY (authId) REFERENCES users (authId)`,
  });
  await createTable(context, 'sign_ins', {
    columns: `
      id CHAR(36) PRIMARY KEY,
      userId CHAR(36) NOT NULL,
      refreshTokenHash CHAR(64) NOT NULL UNIQUE,
      lastUsedAt BIGINT NOT NULL,
      FOREIGN KEY (userId) REFERENCES users (id)`,
    indexes: { by_user: 'userId' },
  });
  await createTable(context, 'user_badges', {
    columns: `
      userId CHAR(36) NOT NULL,
      badgeCode VARCHAR(32) NOT NULL,
      earnedAt BIGINT NOT NULL,
      PRIMARY KEY (userId, badgeCode),
      FOREIGN KEY (userId) REFERENCES users (id)`,
  });
  await createTable(context, 'media', {
    numbered: true,
    columns: `
      id CHAR(32) NOT NULL UNIQUE,
      ownerId CHAR(36) NOT NULL,
      purpose VARCHAR(16) NOT NULL,
      recordId CHAR(36),
      fingerprint TEXT NOT NULL,
      createdAt BIGINT NOT NULL,
      FOREIGN KEY (ownerId) REFERENCES users (id)`,
    indexes: { by_owner: 'ownerId, purpose, seq', by_age: 'purpose, createdAt' },
  });
}
