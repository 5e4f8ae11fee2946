import { CHAT_CLOSE_CODES, type Message, type ServerFrame } from '@wlc/domain';
import { createStore } from 'zustand';
import { recallOf } from '../../storage/outboxItems.ts';
import { currentSignIn } from '../../store/auth.ts';
import { useConnection } from '../../store/connection.ts';
import { call } from '../api/call.ts';
import { keepingDoubt } from '../api/doubt.ts';
import { uploadPhoto } from '../api/media.ts';
import { BackOff } from '../backOff.ts';
import { onBlockChange } from '../blocks.ts';
import { requireConnection } from '../connection.ts';
import { isForbiddenOrNotFound, messageOf, Unconfirmed, Unreachable } from '../failures.ts';
import { newId } from '../ids.ts';
import { enqueue } from '../outbox/sender.ts';
import { openChatSocket, type ChatSocket } from './socket.ts';
import { Transcript } from './transcript.ts';
import { UnsentMessages, type UnsentMessage } from './unsentMessages.ts';

const ECHO_WAIT_MS = 5000;
// Coming straight back from one of these would only displace another socket, or flood again.
const OVERUSE_CODES: (number | undefined)[] = [
  CHAT_CLOSE_CODES.tooManySockets,
  CHAT_CLOSE_CODES.flooding,
];
const OVERUSE_WAIT_MS = 60_000;

export interface Outgoing extends UnsentMessage {
  /** Why the message failed; null while it is being sent. */
  failure: string | null;
  /** The failure is only that no answer came, so the server may hold the message. */
  isInDoubt?: boolean;
}

export interface RoomState {
  messages: Message[] | undefined;
  outgoing: Outgoing[];
  error: unknown;
}

/** One challenge's chat, kept live from `open` until `close`. */
export class ChatRoom {
  readonly store = createStore<RoomState>(() => ({
    messages: undefined,
    outgoing: [],
    error: null,
  }));
  private readonly challengeId: string;
  private readonly transcript: Transcript;
  private readonly unsent: UnsentMessages;
  private readonly backOff = new BackOff(1000, 30_000);
  /** The messages that went out and were not echoed. */
  private readonly unansweredIds = new Set<string>();
  private socket: ChatSocket | undefined;
  /** Settles once the latest try has opened a socket, or failed to. */
  private opening: Promise<void> | undefined;
  /** Rises with each try, so that a try that was overtaken can tell. */
  private attempts = 0;
  private overuseTimer: ReturnType<typeof setTimeout> | undefined;
  private stopWatching: (() => void)[] = [];

  constructor(challengeId: string) {
    this.challengeId = challengeId;
    this.transcript = new Transcript(challengeId);
    this.unsent = new UnsentMessages(currentSignIn()?.user.id ?? '', challengeId);
    this.publish();
  }

  open(): void {
    const stopWatchingConnection = useConnection.subscribe(({ status }) => {
      // A socket that has opened is left to its heartbeat.
      if (status === 'online' && this.backOff.isWaiting) {
        this.connect();
      }
    });
    const stopWatchingBlocks = onBlockChange((userId, blocked) => {
      this.transcript.startOver(blocked ? userId : undefined);
      this.publish();
      this.connect();
    });
    this.stopWatching = [stopWatchingConnection, stopWatchingBlocks];
    this.connect();
    void this.unsent.load().then(stored => {
      const failed = stored.map(message => ({
        ...message,
        failure: 'Not confirmed',
        isInDoubt: true,
      }));
      this.store.setState(({ outgoing }) => ({
        outgoing: [
          ...outgoing,
          ...failed.filter(({ id }) => !outgoing.some(other => other.id === id)),
        ],
      }));
      this.publish();
    });
  }

  close(): void {
    this.stopWatching.forEach(stop => stop());
    this.backOff.reset();
    this.closeSocket();
  }

  /** Starts on a new socket now, whatever the back-off. */
  connect(): void {
    this.opening = this.openSocket();
  }

  async loadOlder(): Promise<void> {
    await this.transcript.loadOlder().then(
      () => this.publish(),
      () => undefined,
    );
  }

  send(text: string, photo: UnsentMessage['photo']): Promise<void> {
    const message = { id: newId(), text, photo };
    // On a full disk the message is still sent, from memory.
    this.unsent.add(message).catch(() => undefined);
    return this.transmit(message, () => {
      requireConnection();
      if (!this.socket) {
        this.connect();
      }
    });
  }

  /** A message keeps its id, so the server stores it once. The old socket may be dead, so it gets a new one. */
  retry(message: UnsentMessage): Promise<void> {
    return this.transmit(message, () => this.connect());
  }

  /** A try of the message may have arrived, so a recall follows it. */
  discard(message: UnsentMessage): void {
    enqueue(recallOf(message.id, { kind: 'message' })).catch(() => undefined);
    this.dropOutgoing(message);
  }

  async deleteMessage(id: string): Promise<void> {
    await call('deleteMessage', { params: { id } });
    this.handleFrame({ type: 'message.deleted', id });
  }

  /** The REST call comes first: it renews a stale token, and says why a socket would be refused. */
  private async openSocket(): Promise<void> {
    const attempt = this.closeSocket();
    if (await this.catchUp(attempt)) {
      this.socket = openChatSocket(this.challengeId, currentSignIn()?.accessToken ?? '', {
        onFrame: frame => this.handleFrame(frame),
        onLost: closeCode => this.tryAgainLater(closeCode),
      });
      if (await this.socket.opened) {
        // Fetches what was said between the call above and now.
        void this.catchUp(attempt).then(caughtUp => caughtUp && this.backOff.reset());
      }
    }
  }

  private async untilConnected(): Promise<void> {
    const { opening } = this;
    await opening;
    await (opening !== this.opening && this.untilConnected());
  }

  private async transmit(unsent: UnsentMessage, prepare: () => void): Promise<void> {
    const { id, text, photo } = unsent;
    const message = { ...unsent, failure: null };
    this.store.setState(({ outgoing }) => ({
      outgoing: [message, ...outgoing.filter(other => other.id !== id)],
    }));
    try {
      prepare();
      await this.untilConnected();
      const imageKey = this.socket && photo && (await uploadPhoto(photo));
      if (!this.socket?.send({ type: 'message.send', id, text, imageKey })) {
        throw this.store.getState().error ?? new Unreachable();
      }
      await new Promise<void>(resolve => setTimeout(resolve, ECHO_WAIT_MS));
      if (this.store.getState().outgoing.includes(message)) {
        this.unansweredIds.add(id);
        // If only the echo was lost, reconnecting fetches the message.
        this.connect();
        await this.untilConnected();
        throw new Unreachable();
      }
    } catch (error) {
      const cause = this.unansweredIds.has(id) ? keepingDoubt(error) : error;
      this.fail(id, messageOf(cause), cause instanceof Unconfirmed);
    }
  }

  private closeSocket(): number {
    clearTimeout(this.overuseTimer);
    this.socket?.close();
    this.socket = undefined;
    return (this.attempts += 1);
  }

  private tryAgainLater(closeCode?: number): void {
    this.closeSocket();
    if (OVERUSE_CODES.includes(closeCode)) {
      this.backOff.reset();
      this.overuseTimer = setTimeout(() => this.connect(), OVERUSE_WAIT_MS);
    } else {
      this.backOff.schedule(() => this.connect());
    }
  }

  /** Fetches missed messages. False if that failed, or a later attempt overtook this one. */
  private async catchUp(attempt: number): Promise<boolean> {
    const error = await this.transcript.catchUp().then(
      () => null,
      (caught: unknown) => caught,
    );
    if (attempt !== this.attempts) {
      return false;
    }
    if (isForbiddenOrNotFound(error)) {
      this.closeSocket();
      this.transcript.forget();
    } else if (error) {
      this.tryAgainLater();
    }
    this.publish({ error });
    return error === null;
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === 'message.new') {
      this.transcript.add([frame.message]);
    } else if (frame.type === 'message.deleted') {
      this.transcript.markDeleted(frame.id);
    } else if (frame.type === 'messages.deleted') {
      this.transcript.markSenderDeleted(frame.senderId);
    } else if (frame.type === 'error') {
      this.fail(frame.id, frame.message);
    }
    this.publish();
  }

  private dropOutgoing(message: UnsentMessage): void {
    this.unsent.remove(message).catch(() => undefined);
    this.store.setState(({ outgoing }) => ({
      outgoing: outgoing.filter(({ id }) => id !== message.id),
    }));
  }

  private fail(id: string | undefined, failure: string, isInDoubt = false): void {
    this.store.setState(({ outgoing }) => ({
      outgoing: outgoing.map(message =>
        message.id === id ? { ...message, failure, isInDoubt } : message,
      ),
    }));
  }

  private publish(changes: Partial<RoomState> = {}): void {
    const { messages } = this.transcript;
    const { outgoing } = this.store.getState();
    outgoing
      .filter(mine => messages?.some(({ id }) => id === mine.id))
      .forEach(mine => this.dropOutgoing(mine));
    this.store.setState({ ...changes, messages });
  }
}
