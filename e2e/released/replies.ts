import { createHash } from 'node:crypto';
import type { Client } from '../../backend/src/testing/client.ts';

export interface Reply {
  status: number;
  body: unknown;
}

/** By person, then by path. */
export type Replies = Record<string, Record<string, Reply>>;

/** A photo is given as its digest, and a refusal as its code, since its wording may change. */
async function getReply(person: Client, path: string): Promise<Reply> {
  const { ok, status, body } = await person.send(`GET ${path}`);
  if (Buffer.isBuffer(body)) {
    return { status, body: createHash('sha256').update(body).digest('hex') };
  }
  return { status, body: ok ? body : body.code };
}

export async function getReplies(person: Client, paths: string[]): Promise<Replies[string]> {
  await person.freshToken();
  return Object.fromEntries(
    await Promise.all(paths.map(async path => [path, await getReply(person, path)])),
  );
}

/** Drops the kinds of flag and badge that `recorded` never names: later releases add them. */
export function withoutNewKinds(replies: Replies, recorded: Replies): Replies {
  const text = JSON.stringify(recorded);
  const isKnown = (kind: string | { code: string }) =>
    text.includes(JSON.stringify(typeof kind === 'string' ? kind : kind.code));
  return JSON.parse(JSON.stringify(replies), (field, value) =>
    field === 'flags' || field === 'badges' ? value.filter(isKnown) : value,
  );
}

/** 0.1.0 listed each open report. Now an item's oldest stands for them all, with their count. */
export function withReportsGrouped(recorded: Replies): Replies {
  type Report = { targetId: string; count?: number };
  const group = (reports: Report[]) =>
    reports.flatMap(report => {
      const onItem = reports.filter(({ targetId }) => targetId === report.targetId);
      return onItem[0] === report ? [{ count: onItem.length, ...report }] : [];
    });
  return JSON.parse(JSON.stringify(recorded), (field, value) =>
    field === 'items' && value[0]?.reporterId ? group(value) : value,
  );
}
