import { DELETED_MESSAGE_TEXT, type Message, type Page } from '@wlc/domain';
import { call } from '../api/call.ts';
import { keyFor, queryClient } from '../cache/queryClient.ts';
import { serverNow } from '../serverClock.ts';

const KEPT_OFFLINE = 60;
// Covers the error in our clock, and a message that commits a moment after it was stamped.
const OVERLAP_MS = 60_000;

/** A chat's messages, newest first: each once, with no gap among those it holds. */
export class Transcript {
  messages: Message[] | undefined;
  olderCursor: string | null = null;
  private readonly params: { id: string };
  private readonly deletedIds = new Set<string>();
  /** Nothing before this instant has been missed. */
  private completeTo: number | undefined;

  constructor(challengeId: string) {
    this.params = { id: challengeId };
    this.messages = queryClient.getQueryData<Page<Message>>(
      keyFor('listMessages', { params: this.params }),
    )?.items;
  }

  /** The first time, replaces the cached copy with the newest page; later, fills the whole gap. */
  async catchUp(): Promise<void> {
    const { params, completeTo } = this;
    const startedAt = serverNow();
    if (completeTo === undefined) {
      const { items, nextCursor } = await call('listMessages', { params });
      this.messages = [];
      this.olderCursor = nextCursor;
      this.add(items);
    } else {
      const since = new Date(completeTo - OVERLAP_MS).toISOString();
      const changed: Message[] = [];
      let cursor: string | undefined;
      do {
        const page = await call('listMessages', { params, query: { since, cursor, limit: 100 } });
        changed.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      // Changes further back than what is loaded will come with their own page.
      const oldest = this.olderCursor === null ? 0 : (this.messages?.at(-1)?.seq ?? 0);
      this.add(changed.filter(message => message.seq >= oldest));
    }
    this.completeTo = startedAt;
  }

  async loadOlder(): Promise<void> {
    if (this.olderCursor !== null) {
      const page = await call('listMessages', {
        params: this.params,
        query: { cursor: this.olderCursor },
      });
      this.olderCursor = page.nextCursor;
      this.add(page.items);
    }
  }

  markDeleted(id: string): void {
    this.deletedIds.add(id);
    this.add([]);
  }

  add(arrived: Message[]): void {
    arrived.filter(message => message.deleted).forEach(({ id }) => this.deletedIds.add(id));
    const byId = new Map(
      [...(this.messages ?? []), ...arrived].map(message => [message.id, message]),
    );
    this.messages = [...byId.values()]
      .map(message =>
        this.deletedIds.has(message.id) && !message.deleted
          ? { ...message, deleted: true, text: DELETED_MESSAGE_TEXT, imageKey: null }
          : message,
      )
      .sort((a, b) => b.seq - a.seq);
    const kept: Page<Message> = { items: this.messages.slice(0, KEPT_OFFLINE), nextCursor: null };
    queryClient.setQueryData(keyFor('listMessages', { params: this.params }), kept);
  }

  /** Drops the messages, once their reader is no longer let into the chat. */
  forget(): void {
    this.messages = undefined;
    queryClient.removeQueries({ queryKey: keyFor('listMessages', { params: this.params }) });
  }
}
