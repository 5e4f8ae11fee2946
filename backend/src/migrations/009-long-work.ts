import { addIndex, createTable, type MigrationContext } from './table.ts';

export async function allowLongWork(context: MigrationContext): Promise<void> {
  await createTable(context, 'uncleared_challenges', {
    columns: 'challengeId CHAR(36) PRIMARY KEY',
  });
  await addIndex(context, 'participations', 'by_zone', 'challengeId, state, timeZone');
  await addIndex(context, 'messages', 'by_sender_in_chat', 'senderId, challengeId');
  await addIndex(context, 'sign_ins', 'by_last_use', 'lastUsedAt');
}
