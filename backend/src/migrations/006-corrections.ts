import { Sql, sql } from '../database/sql.ts';
import { addColumn, addIndex, createTable, type MigrationContext } from './table.ts';

/** An entry whose owner has asked a moderator waits in two queues. */
async function allowTwoQueues(context: MigrationContext): Promise<void> {
  const { tx, dialect } = context;
  if (dialect === 'mysql') {
    await tx.execute(
      sql`ALTER TABLE pending_reviews DROP PRIMARY KEY, ADD PRIMARY KEY (entrySeq, queue)`,
    );
  } else {
    await tx.execute(sql`ALTER TABLE pending_reviews RENAME TO one_queue_reviews`);
    await createTable(context, 'pending_reviews', {
      columns: `
        entrySeq BIGINT NOT NULL,
        queue VARCHAR(36) NOT NULL,
        challengeId CHAR(36) NOT NULL,
        activityId CHAR(36) NOT NULL,
        userId CHAR(36) NOT NULL,
        PRIMARY KEY (entrySeq, queue),
        FOREIGN KEY (entrySeq) REFERENCES entries (seq)`,
    });
    await tx.execute(sql`INSERT INTO pending_reviews SELECT * FROM one_queue_reviews`);
    await tx.execute(sql`DROP TABLE one_queue_reviews`);
  }
  await addIndex(context, 'pending_reviews', 'by_queue', 'queue, entrySeq');
  await addIndex(context, 'pending_reviews', 'by_challenge', 'challengeId, queue, entrySeq');
  await addIndex(context, 'pending_reviews', 'by_activity', 'activityId, queue, entrySeq');
  await addIndex(context, 'pending_reviews', 'by_user', 'userId');
}

async function recordPastDecisions({ tx }: MigrationContext): Promise<void> {
  // Until now only a proof could be decided, and only once.
  const decided = `FROM entries e JOIN activities a ON a.id = e.activityId
    JOIN challenges c ON c.id = e.challengeId
    WHERE e.status <> 'pending' AND a.proofRequired = 1 AND c.deletedAt IS NULL`;
  for (const statement of [
    'DELETE FROM decisions',
    'DELETE FROM past_reviews',
    `INSERT INTO decisions (entrySeq, fromStatus, status, reviewerId, reason, decidedAt, noticeFor)
      SELECT e.seq, 'pending', e.status, e.reviewerId, e.reason, e.reviewedAt,
        CASE WHEN e.status = 'rejected' THEN e.userId END
      ${decided} ORDER BY e.reviewedAt, e.seq`,
    `INSERT INTO past_reviews (entrySeq, queue, challengeId, activityId, userId)
      SELECT e.seq, CASE WHEN e.audience = 'creator' THEN c.creatorId ELSE c.visibility END,
        e.challengeId, e.activityId, e.userId
      ${decided} AND (e.audience <> 'creator' OR c.creatorId IS NOT NULL)
      ORDER BY e.reviewedAt, e.seq`,
  ]) {
    await tx.execute(new Sql(statement));
  }
}

export async function allowCorrections(context: MigrationContext): Promise<void> {
  await addColumn(context, 'entries', 'forYesterday', 'SMALLINT NOT NULL DEFAULT 0');
  await addColumn(context, 'participations', 'leftBeforeRemoval', 'SMALLINT NOT NULL DEFAULT 0');
  await allowTwoQueues(context);
  await createTable(context, 'withdrawals', {
    columns: `
      entryId CHAR(36) NOT NULL,
      userId CHAR(36) NOT NULL,
      hadArrived SMALLINT NOT NULL,
      PRIMARY KEY (entryId, userId),
      FOREIGN KEY (userId) REFERENCES users (id)`,
    indexes: { by_user: 'userId' },
  });
  await createTable(context, 'decisions', {
    numbered: true,
    columns: `
      entrySeq BIGINT NOT NULL,
      fromStatus VARCHAR(16) NOT NULL,
      status VARCHAR(16) NOT NULL,
      reviewerId CHAR(36),
      reason VARCHAR(280),
      decidedAt BIGINT NOT NULL,
      noticeFor CHAR(36),
      FOREIGN KEY (entrySeq) REFERENCES entries (seq) ON DELETE CASCADE`,
    indexes: {
      by_entry: 'entrySeq',
      by_reviewer: 'reviewerId',
      to_notice: 'noticeFor, decidedAt',
    },
  });
  await createTable(context, 'past_reviews', {
    numbered: true,
    columns: `
      entrySeq BIGINT NOT NULL,
      queue VARCHAR(36) NOT NULL,
      challengeId CHAR(36) NOT NULL,
      activityId CHAR(36) NOT NULL,
      userId CHAR(36) NOT NULL,
      FOREIGN KEY (entrySeq) REFERENCES entries (seq) ON DELETE CASCADE`,
    indexes: {
      by_entry: 'entrySeq',
      by_queue: 'queue, seq',
      by_challenge: 'challengeId, queue, seq',
      by_activity: 'activityId, queue, seq',
    },
  });
  await recordPastDecisions(context);
}
