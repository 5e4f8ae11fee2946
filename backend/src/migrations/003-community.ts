import { createTable, type MigrationContext } from './table.ts';

export async function createCommunityTables(context: MigrationContext): Promise<void> {
  await createTable(context, 'messages', {
    numbered: true,
    columns: `
      id CHAR(36) NOT NULL UNIQUE,
      challengeId CHAR(36) NOT NULL,
      senderId CHAR(36),
      text TEXT NOT NULL,
      imageKey CHAR(32),
      createdAt BIGINT NOT NULL,
      changedAt BIGINT NOT NULL,
      deletedAt BIGINT,
      FOREIGN KEY (challengeId) REFERENCES challenges (id),
      FOREIGN KEY (senderId) REFERENCES users (id)`,
    indexes: {
      by_challenge: 'challengeId, seq',
      by_change: 'challengeId, changedAt',
      by_sender: 'senderId',
    },
  });
  // GROUPS is a reserved word in MySQL 8.
  await createTable(context, 'topic_groups', {
    numbered: true,
    columns: `
      id CHAR(36) NOT NULL UNIQUE,
      name VARCHAR(60) NOT NULL,
      description TEXT NOT NULL,
      coverKey CHAR(32),
      memberCount INTEGER NOT NULL,
      creatorId CHAR(36) NOT NULL`,
  });
  await createTable(context, 'group_members', {
    columns: `
      userId CHAR(36) NOT NULL,
      groupId CHAR(36) NOT NULL,
      joinedAt BIGINT NOT NULL,
      PRIMARY KEY (userId, groupId),
      FOREIGN KEY (userId) REFERENCES users (id),
      FOREIGN KEY (groupId) REFERENCES topic_groups (id)`,
    indexes: { by_group: 'groupId' },
  });
  await createTable(context, 'posts', {
    numbered: true,
    columns: `
      id CHAR(36) NOT NULL UNIQUE,
      groupId CHAR(36) NOT NULL,
      authorId CHAR(36) NOT NULL,
      title VARCHAR(80) NOT NULL,
      description TEXT NOT NULL,
      imageKeys TEXT NOT NULL,
      likeCount INTEGER NOT NULL,
      commentCount INTEGER NOT NULL,
      hidden SMALLINT NOT NULL,
      createdAt BIGINT NOT NULL,
      editedAt BIGINT,
      deletedAt BIGINT,
      FOREIGN KEY (groupId) REFERENCES topic_groups (id),
      FOREIGN KEY (authorId) REFERENCES users (id)`,
    indexes: { by_group: 'groupId, seq', by_author: 'authorId, seq' },
  });
  await createTable(context, 'post_likes', {
    columns: `
      userId CHAR(36) NOT NULL,
      postId CHAR(36) NOT NULL,
      PRIMARY KEY (userId, postId),
      FOREIGN KEY (userId) REFERENCES users (id),
      FOREIGN KEY (postId) REFERENCES posts (id)`,
    indexes: { by_post: 'postId' },
  });
  await createTable(context, 'comments', {
    numbered: true,
    columns: `
      id CHAR(36) NOT NULL UNIQUE,
      postId CHAR(36) NOT NULL,
      authorId CHAR(36) NOT NULL,
      text TEXT NOT NULL,
      createdAt BIGINT NOT NULL,
      deletedAt BIGINT,
      FOREIGN KEY (postId) REFERENCES posts (id),
      FOREIGN KEY (authorId) REFERENCES users (id)`,
    indexes: { by_post: 'postId, seq', by_author: 'authorId' },
  });
  await createTable(context, 'reports', {
    numbered: true,
    columns: `
      id CHAR(36) NOT NULL UNIQUE,
      targetType VARCHAR(16) NOT NULL,
      targetId CHAR(36) NOT NULL,
      reporterId CHAR(36) NOT NULL,
      reason VARCHAR(280) NOT NULL,
      state VARCHAR(16) NOT NULL,
      createdAt BIGINT NOT NULL,
      UNIQUE (targetId, targetType, reporterId),
      FOREIGN KEY (reporterId) REFERENCES users (id)`,
    indexes: {
      by_state: 'state, seq',
      by_target: 'targetId, targetType, state',
      by_reporter: 'reporterId',
    },
  });
  await createTable(context, 'hydration_settings', {
    columns: `
      userId CHAR(36) PRIMARY KEY,
      goalMl INTEGER NOT NULL,
      cupMl INTEGER NOT NULL,
      startTime CHAR(5) NOT NULL,
      endTime CHAR(5) NOT NULL,
      intervalMin INTEGER NOT NULL,
      enabled SMALLINT NOT NULL,
      savedAt BIGINT NOT NULL,
      FOREIGN KEY (userId) REFERENCES users (id)`,
  });
  await createTable(context, 'water_logs', {
    numbered: true,
    columns: `
      id CHAR(36) NOT NULL UNIQUE,
      userId CHAR(36) NOT NULL,
      amountMl INTEGER NOT NULL,
      loggedAt BIGINT NOT NULL,
      dayDate CHAR(10) NOT NULL,
      FOREIGN KEY (userId) REFERENCES users (id)`,
    indexes: { by_day: 'userId, dayDate' },
  });
}
