import type { OutboxItem } from '../../../frontend/src/storage/outboxItems.ts';
import type { People } from '../serving.ts';

/** An outbox item, told by the record that it should become, so that no storage format shows. */
export interface Queued {
  owner: keyof People;
  /** Why it is Not sent. */
  failure: string | null;
  /** The list in which `record` appears once delivered. */
  listPath: string;
  record: { id: string };
  /** `key` is null unless the photo is uploaded already. */
  photos: { file: string; key: string | null }[];
}

function destinationOf({ id, content, photos }: OutboxItem) {
  switch (content.kind) {
    case 'entry': {
      const { challengeId, activityId, note, loggedAt, dayDate, resubmitOf } = content;
      const photoKey = photos[0]?.key ?? undefined;
      return {
        listPath: `/challenges/${challengeId}/entries`,
        record: { id, activityId, note, loggedAt, dayDate, resubmitOf, photoKey },
      };
    }
    case 'post': {
      const { groupId, title, description } = content;
      return { listPath: `/groups/${groupId}/posts`, record: { id, title, description } };
    }
    case 'water': {
      const { amountMl, loggedAt, dayDate } = content;
      return { listPath: '/hydration/logs', record: { id, amountMl, loggedAt, dayDate } };
    }
  }
}

/** Everyone's items among a device's stored values, each person's in sending order. */
export function describeOutboxes(stored: [string, string][], people: People, photoFolder: string) {
  return Object.entries(people).flatMap(([owner, { id }]) =>
    stored
      .filter(([key]) => key.startsWith(`user/${id}/outbox/`))
      .map(([, text]): OutboxItem => JSON.parse(text).value)
      .sort((a, b) => a.order - b.order)
      .map(item => ({
        owner,
        failure: item.failure,
        ...destinationOf(item),
        photos: item.photos.map(({ name, key }) => ({ file: `${photoFolder}/${name}`, key })),
      })),
  );
}
