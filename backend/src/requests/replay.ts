import { idField, Refusal, type Tombstone } from '@wlc/domain';

/** A record from a create: new, or there already. */
export interface Created<Record> {
  record: Record;
  isNew: boolean;
}

/** A create's id may be repeated by its owner alone. */
export function requireOwnId(ownerId: string | null, callerId: string): void {
  if (ownerId !== callerId) {
    throw new Refusal('id_taken');
  }
}

export function tombstone(id: string): Tombstone {
  return { id, deleted: true };
}

/** The replayed record if there is one, before any of `create`'s rules. */
export async function createOnce<Record>(
  replayed: Record | undefined,
  create: () => Promise<Record>,
): Promise<Created<Record>> {
  return replayed === undefined
    ? { record: await create(), isNew: true }
    : { record: replayed, isNew: false };
}

/** A repeated create succeeds even when the rest of what was sent meets `refusal`. */
export async function replayDespite<Record>(
  refusal: unknown,
  sent: unknown,
  replay: (id: string) => Promise<Record | undefined> | undefined,
): Promise<Created<Record>> {
  const id = idField.safeParse((sent as { id?: unknown }).id).data;
  return createOnce(id === undefined ? undefined : await replay(id), () =>
    Promise.reject(refusal as Error),
  );
}
