import { randomUUID } from 'node:crypto';
import {
  applyEdit,
  Refusal,
  type Group,
  type groupChanges,
  type groupInput,
  type Page,
  type PageQuery,
  type Tombstone,
} from '@wlc/domain';
import type { z } from 'zod';
import type { Context } from '../../context/context.ts';
import type { Reader, Writer } from '../../database/database.ts';
import { lockRows } from '../../database/locks.ts';
import type { RowOf } from '../../database/selection.ts';
import { sql, type Sql } from '../../database/sql.ts';
import { TOPIC_GROUPS } from '../../models/Group.ts';
import { GROUP_MEMBERS } from '../../models/GroupMember.ts';
import type { Caller } from '../../requests/caller.ts';
import { presentSeqPage, seqAbove } from '../../requests/paging.ts';
import { createOnce, requireOwnId, tombstone, type Created } from '../../requests/replay.ts';
import { lockUser } from '../lookups/users.ts';
import { attachPhotos, replacePhotos } from '../media/attachments.ts';
import { requireModerator } from '../permissions/permissions.ts';

const SHOWN_GROUP = TOPIC_GROUPS.as('g').and(GROUP_MEMBERS.as('m').pick('joinedAt').orNull());

function groupsSeenBy(caller: Caller): Sql {
  return sql`FROM topic_groups g LEFT JOIN group_members m ON m.groupId = g.id AND m.userId = ${caller.id}`;
}

function presentGroup({
  id,
  name,
  description,
  coverKey,
  memberCount,
  joinedAt,
}: RowOf<typeof SHOWN_GROUP>): Group {
  return { id, name, description, coverKey, memberCount, joined: joinedAt !== null };
}

export async function readGroup(db: Reader, caller: Caller, id: string): Promise<Group> {
  const row = await db.first(
    SHOWN_GROUP,
    sql`${groupsSeenBy(caller)} WHERE g.id = ${id} AND g.deletedAt IS NULL`,
  );
  if (!row) {
    throw new Refusal('not_found', 'This group was not found.');
  }
  return presentGroup(row);
}

export async function lockGroup(tx: Writer, caller: Caller, id: string): Promise<Group> {
  await lockRows(tx, TOPIC_GROUPS, [id]);
  await lockUser(tx, caller.id);
  return readGroup(tx, caller, id);
}

export async function requireGroupMember(
  db: Reader,
  caller: Caller,
  groupId: string,
): Promise<void> {
  if (!(await readGroup(db, caller, groupId)).joined) {
    throw new Refusal('forbidden', 'Join this group first.');
  }
}

export async function listGroups(
  db: Reader,
  caller: Caller,
  query: PageQuery,
): Promise<Page<Group>> {
  const rows = await db.select(
    SHOWN_GROUP,
    sql`${groupsSeenBy(caller)} WHERE g.deletedAt IS NULL AND g.seq > ${seqAbove(query)} ORDER BY g.seq LIMIT ${query.limit + 1}`,
  );
  return presentSeqPage(rows, query, presentGroup);
}

export async function joinedGroups(db: Reader, caller: Caller): Promise<Group[]> {
  const rows = await db.select(
    SHOWN_GROUP,
    sql`FROM group_members m JOIN topic_groups g ON g.id = m.groupId
    WHERE m.userId = ${caller.id} AND g.deletedAt IS NULL`,
  );
  return rows.map(presentGroup);
}

export async function replayGroup(
  db: Reader,
  caller: Caller,
  id: string,
): Promise<Group | Tombstone | undefined> {
  const stored = await db.first(SHOWN_GROUP, sql`${groupsSeenBy(caller)} WHERE g.id = ${id}`);
  if (!stored) {
    return undefined;
  }
  requireOwnId(stored.creatorId, caller.id);
  return stored.deletedAt === null ? presentGroup(stored) : tombstone(id);
}

export function createGroup(
  context: Context,
  caller: Caller,
  { id = randomUUID(), name, description, coverKey = null }: z.output<typeof groupInput>,
): Promise<Created<Group | Tombstone>> {
  return context.db.write(async tx => {
    await lockUser(tx, caller.id);
    return createOnce(await replayGroup(tx, caller, id), async () => {
      requireModerator(caller);
      await attachPhotos(context, tx, [coverKey], {
        ownerId: caller.id,
        purpose: 'cover',
        recordId: id,
        field: 'coverKey',
      });
      await tx.model(TOPIC_GROUPS).create(
        {
          id,
          name,
          description,
          coverKey,
          memberCount: 0,
          creatorId: caller.id,
          deletedAt: null,
        },
        { transaction: tx.transaction },
      );
      return readGroup(tx, caller, id);
    });
  });
}

export function updateGroup(
  context: Context,
  caller: Caller,
  id: string,
  changes: z.output<typeof groupChanges>,
): Promise<Group> {
  return context.db.write(async tx => {
    const group = await lockGroup(tx, caller, id);
    requireModerator(caller);
    const { name, description, coverKey } = applyEdit(group, changes);
    await replacePhotos(context, tx, [group.coverKey], [coverKey], {
      ownerId: caller.id,
      purpose: 'cover',
      recordId: id,
      field: 'coverKey',
    });
    await tx
      .model(TOPIC_GROUPS)
      .update({ name, description, coverKey }, { where: { id }, transaction: tx.transaction });
    return readGroup(tx, caller, id);
  });
}

export function setGroupMembership(
  { db, now }: Context,
  caller: Caller,
  groupId: string,
  joined: boolean,
): Promise<void> {
  return db.write(async tx => {
    const { model, transaction } = tx;
    if ((await lockGroup(tx, caller, groupId)).joined === joined) {
      return;
    }
    const member = { groupId, userId: caller.id };
    await (joined
      ? model(GROUP_MEMBERS).create({ ...member, joinedAt: now() }, { transaction })
      : model(GROUP_MEMBERS).destroy({ where: member, transaction }));
    await tx.execute(
      sql`UPDATE topic_groups SET memberCount = memberCount + ${joined ? 1 : -1} WHERE id = ${groupId}`,
    );
  });
}
