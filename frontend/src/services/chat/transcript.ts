import { DELETED_MESSAGE_TEXT, type Message, type Page } from '@wlc/domain';
import { call } from '../api/call.ts';
import { keyFor, queryClient } from '../cache/queryClient.ts';
import { serverNow } from '../serverClock.ts';

const KEPT_OFFLINE = 60;
// Covers the error in our clock, and a message that commits a moment after it was stamped.
const OVERLAP_MS = 60_000;
const BLANK = { deleted: true, text: DELETED_MESSAGE_TEXT, imageKey: null };

/** A chat's messages, newest first: each once, with no gap among those it holds. */
export class Transcript {
  messages: Message[] | undefined;
  olderCursor: string | null = null;
  private readonly params: { id: string };
  private readonly deletedIds = new Set<string>();
  private readonly deletedSenderIds = new Set<string | null>();
  /** Rises at each `startOver`, so that a reply which was asked for before it can be dropped. */
  private starts = 0;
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
    const { params, completeTo, starts } = this;
    const startedAt = serverNow();
    if (completeTo === undefined) {
      const { items, nextCursor } = await this.fetchPage();
      if (starts !== this.starts) {
        return;
      }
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
      if (starts !== this.starts) {
        return;
      }
      // Changes further back than what is loaded will come with their own page.
      const oldest = this.olderCursor === null ? 0 : (this.messages?.at(-1)?.seq ?? 0);
      this.add(changed.filter(message => message.seq >= oldest));
    }
    this.completeTo = startedAt;
  }

  async loadOlder(): Promise<void> {
    const { starts } = this;
    if (this.olderCursor !== null) {
      const page = await this.fetchPage(this.olderCursor);
      if (starts === this.starts) {
        this.olderCursor = page.nextCursor;
        this.add(page.items);
      }
    }
  }

  markDeleted(id: string): void {
    this.deletedIds.add(id);
    this.add([]);
  }

  /** A deleted account's messages keep their places, and lose their words and their sender. */
  markSenderDeleted(senderId: string): void {
    this.deletedSenderIds.add(senderId);
    this.add([]);
  }

  /** For when a block changes which messages the server lists. The next `catchUp` replaces them. */
  startOver(blockedId?: string): void {
    this.starts += 1;
    this.completeTo = undefined;
    this.olderCursor = null;
    this.messages = this.messages?.filter(({ senderId }) => senderId !== blockedId);
  }

  add(arrived: Message[]): void {
    arrived.filter(message => message.deleted).forEach(({ id }) => this.deletedIds.add(id));
    const byId = new Map(
      [...(this.messages ?? []), ...arrived].map(message => [message.id, message]),
    );
    this.messages = [...byId.values()]
      .map(message => this.asItIsNow(message))
      .sort((a, b) => b.seq - a.seq);
    const kept: Page<Message> = { items: this.messages.slice(0, KEPT_OFFLINE), nextCursor: null };
    queryClient.setQueryData(keyFor('listMessages', { params: this.params }), kept);
  }

  /** Drops the messages, once their reader is no longer let into the chat. */
  forget(): void {
    this.messages = undefined;
    queryClient.removeQueries({ queryKey: keyFor('listMessages', { params: this.params }) });
  }

  /** The server sends an empty page, and a cursor, after passing over many blocked messages. */
  private async fetchPage(cursor?: string): Promise<Page<Message>> {
    const page = await call('listMessages', { params: this.params, query: { cursor } });
    return page.items.length === 0 && page.nextCursor !== null
      ? this.fetchPage(page.nextCursor)
      : page;
  }

  private asItIsNow(message: Message): Message {
    if (this.deletedSenderIds.has(message.senderId)) {
      return { ...message, ...BLANK, senderId: null, sender: null };
    }
    return this.deletedIds.has(message.id) && !message.deleted ? { ...message, ...BLANK } : message;
  }
}
