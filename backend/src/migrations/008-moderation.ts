import { Sql } from '../database/sql.ts';
import { addColumn, addIndex, createTable, dropIndex, type MigrationContext } from './table.ts';

async function createAccountTables(context: MigrationContext): Promise<void> {
  await createTable(context, 'suspensions', {
    numbered: true,
    columns: `
      userId CHAR(36) NOT NULL UNIQUE,
      reason VARCHAR(280) NOT NULL,
      suspendedAt BIGINT NOT NULL,
      FOREIGN KEY (userId) REFERENCES users (id)`,
  });
  await createTable(context, 'cleared_names', {
    columns: `
      userId CHAR(36) PRIMARY KEY,
      FOREIGN KEY (userId) REFERENCES users (id)`,
  });
  await createTable(context, 'blocks', {
    numbered: true,
    columns: `
      blockerId CHAR(36) NOT NULL,
      blockedId CHAR(36) NOT NULL,
      UNIQUE (blockedId, blockerId),
      FOREIGN KEY (blockerId) REFERENCES users (id),
      FOREIGN KEY (blockedId) REFERENCES users (id)`,
    indexes: { by_blocker: 'blockerId, seq' },
  });
}

async function createReportTables(context: MigrationContext): Promise<void> {
  await createTable(context, 'reported_items', {
    columns: `
      targetId CHAR(36) NOT NULL,
      targetType VARCHAR(16) NOT NULL,
      firstReportSeq BIGINT NOT NULL,
      total INTEGER NOT NULL,
      PRIMARY KEY (targetId, targetType)`,
    indexes: { oldest_first: 'firstReportSeq' },
  });
  await createTable(context, 'reported_copies', {
    numbered: true,
    columns: `
      targetId CHAR(36) NOT NULL,
      targetType VARCHAR(16) NOT NULL,
      authorId CHAR(36),
      title VARCHAR(80),
      text TEXT NOT NULL,
      imageKeys TEXT NOT NULL`,
    indexes: { by_target: 'targetId, targetType, seq', by_author: 'authorId' },
  });
  await createTable(context, 'recent_reports', {
    numbered: true,
    columns: `
      reporterId CHAR(36) NOT NULL,
      createdAt BIGINT NOT NULL,
      FOREIGN KEY (reporterId) REFERENCES users (id)`,
    indexes: { by_reporter: 'reporterId, createdAt' },
  });
}

/** Of the items that could be reported until now, only a post can be edited and needs a copy. */
async function listOpenReports({ tx }: MigrationContext): Promise<void> {
  for (const statement of [
    'DELETE FROM reported_items',
    'DELETE FROM reported_copies',
    `INSERT INTO reported_items (targetId, targetType, firstReportSeq, total)
      SELECT targetId, targetType, MIN(seq), COUNT(*) FROM reports WHERE state = 'open'
      GROUP BY targetId, targetType`,
    `INSERT INTO reported_copies (targetId, targetType, authorId, title, text, imageKeys)
      SELECT p.id, 'post', p.authorId, p.title, p.description, p.imageKeys
      FROM reported_items i JOIN posts p ON p.id = i.targetId WHERE i.targetType = 'post'`,
  ]) {
    await tx.execute(new Sql(statement));
  }
}

// Each new index keeps deleted or resolved rows apart, so that nothing walks over them.
const REPLACED_INDEXES = [
  ['posts', 'by_group', 'live_by_group', 'groupId, deletedAt, seq'],
  ['posts', 'by_author', 'live_by_author', 'authorId, deletedAt, seq'],
  ['comments', 'by_post', 'live_by_post', 'postId, deletedAt, seq'],
  ['comments', 'by_author', 'live_by_author', 'authorId, deletedAt'],
  ['reports', 'by_state', 'by_state_and_reporter', 'state, reporterId'],
] as const;

export async function addModerationTables(context: MigrationContext): Promise<void> {
  await createAccountTables(context);
  await createReportTables(context);
  await listOpenReports(context);
  await addColumn(context, 'topic_groups', 'deletedAt', 'BIGINT');
  await createTable(context, 'uncleared_posts', {
    columns: `
      postId CHAR(36) PRIMARY KEY,
      groupId CHAR(36) NOT NULL,
      authorId CHAR(36) NOT NULL`,
    indexes: { by_group: 'groupId', by_author: 'authorId' },
  });
  for (const [table, oldName, name, columns] of REPLACED_INDEXES) {
    await addIndex(context, table, name, columns);
    await dropIndex(context, table, oldName);
  }
}
