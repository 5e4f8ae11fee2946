import { createTable, type MigrationContext } from './table.ts';

export async function createChallengeTables(context: MigrationContext): Promise<void> {
  await createTable(context, 'challenges', {
    numbered: true,
    columns: `
      id CHAR(36) NOT NULL UNIQUE,
      title VARCHAR(60) NOT NULL,
      description TEXT NOT NULL,
      visibility VARCHAR(16) NOT NULL,
      month CHAR(7),
      featuredMonth CHAR(7) UNIQUE,
      startDate CHAR(10) NOT NULL,
      endDate CHAR(10) NOT NULL,
      inviteCode CHAR(6) UNIQUE,
      creatorId CHAR(36),
      participantCount INTEGER NOT NULL,
      pendingCount INTEGER NOT NULL,
      createdAt BIGINT NOT NULL,
      deletedAt BIGINT,
      FOREIGN KEY (creatorId) REFERENCES users (id)`,
    indexes: { by_month: 'month, seq', by_creator: 'creatorId, createdAt' },
  });
  await createTable(context, 'activities', {
    columns: `
      id CHAR(36) PRIMARY KEY,
      challengeId CHAR(36) NOT NULL,
      position INTEGER NOT NULL,
      name VARCHAR(60) NOT NULL,
      points INTEGER NOT NULL,
      proofRequired SMALLINT NOT NULL,
      frequency VARCHAR(16) NOT NULL,
      FOREIGN KEY (challengeId) REFERENCES challenges (id)`,
    indexes: { by_challenge: 'challengeId, position' },
  });
  await createTable(context, 'participations', {
    columns: `
      userId CHAR(36) NOT NULL,
      challengeId CHAR(36) NOT NULL,
      joinedAt BIGINT NOT NULL,
      timeZone VARCHAR(64) NOT NULL,
      score INTEGER NOT NULL,
      state VARCHAR(16) NOT NULL,
      PRIMARY KEY (userId, challengeId),
      FOREIGN KEY (userId) REFERENCES users (id),
      FOREIGN KEY (challengeId) REFERENCES challenges (id)`,
    indexes: { by_challenge: 'challengeId, state, joinedAt, userId' },
  });
  await createTable(context, 'entries', {
    numbered: true,
    columns: `
      id CHAR(36) NOT NULL UNIQUE,
      challengeId CHAR(36) NOT NULL,
      activityId CHAR(36) NOT NULL,
      userId CHAR(36) NOT NULL,
      dayDate CHAR(10) NOT NULL,
      slot VARCHAR(10),
      note VARCHAR(280),
      photoKey CHAR(32),
      status VARCHAR(16) NOT NULL,
      audience VARCHAR(16) NOT NULL,
      reviewerId CHAR(36),
      reason VARCHAR(280),
      resubmitOf CHAR(36),
      resubmittedLater SMALLINT NOT NULL,
      sentLate SMALLINT NOT NULL,
      reusedPhoto SMALLINT NOT NULL,
      loggedAt BIGINT NOT NULL,
      createdAt BIGINT NOT NULL,
      reviewedAt BIGINT,
      UNIQUE (userId, challengeId, activityId, slot),
      FOREIGN KEY (userId, challengeId) REFERENCES participations (userId, challengeId),
      FOREIGN KEY (activityId) REFERENCES activities (id)`,
    indexes: { by_activity: 'activityId', by_reviewer: 'reviewerId' },
  });
  await createTable(context, 'pending_reviews', {
    columns: `
      entrySeq BIGINT PRIMARY KEY,
      queue VARCHAR(36) NOT NULL,
      challengeId CHAR(36) NOT NULL,
      activityId CHAR(36) NOT NULL,
      userId CHAR(36) NOT NULL,
      FOREIGN KEY (entrySeq) REFERENCES entries (seq)`,
    indexes: {
      by_queue: 'queue, entrySeq',
      by_challenge: 'challengeId, queue, entrySeq',
      by_activity: 'activityId, queue, entrySeq',
      by_user: 'userId',
    },
  });
  await createTable(context, 'review_counts', {
    columns: `
      queue VARCHAR(36) NOT NULL,
      challengeId CHAR(36) NOT NULL,
      activityId CHAR(36) NOT NULL,
      total INTEGER NOT NULL,
      PRIMARY KEY (queue, challengeId, activityId)`,
  });
  await createTable(context, 'standings', {
    columns: `
      userId CHAR(36) NOT NULL,
      challengeSeq BIGINT NOT NULL,
      week INTEGER NOT NULL,
      score INTEGER NOT NULL,
      joinedAt BIGINT NOT NULL,
      PRIMARY KEY (userId, challengeSeq, week)`,
    indexes: { in_order: 'challengeSeq, week, score DESC, joinedAt, userId' },
  });
  await createTable(context, 'score_counts', {
    columns: `
      challengeSeq BIGINT NOT NULL,
      week INTEGER NOT NULL,
      score INTEGER NOT NULL,
      total INTEGER NOT NULL,
      PRIMARY KEY (challengeSeq, week, score)`,
  });
}
