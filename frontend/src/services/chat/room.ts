import type { Message, ServerFrame } from '@wlc/domain';
import { createStore } from 'zustand';
import { currentSignIn } from '../../store/auth.ts';
import { useConnection } from '../../store/connection.ts';
import { call } from '../api/call.ts';
import { uploadPhoto } from '../api/media.ts';
import { BackOff } from '../backOff.ts';
import { requireConnection } from '../connection.ts';
import { isForbiddenOrNotFound, messageOf, Unreachable } from '../failures.ts';
import { newId } from '../ids.ts';
import type { LocalPhoto } from '../photos/types.ts';
import { openChatSocket, type ChatSocket } from './socket.ts';
import { Transcript } from './transcript.ts';

const ECHO_WAIT_MS = 5000;

/** A message of mine that has not come back from the server. */
export interface Outgoing {
  id: string;
  text: string;
  photo: LocalPhoto | undefined;
  /** Why the message failed; null while it is being sent. */
  failure: string | null;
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
  private readonly backOff = new BackOff(1000, 30_000);
  private socket: ChatSocket | undefined;
  /** Rises with each try, so that a try that was overtaken can tell. */
  private attempts = 0;
  private stopWatching: (() => void) | undefined;

  constructor(challengeId: string) {
    this.challengeId = challengeId;
    this.transcript = new Transcript(challengeId);
    this.publish();
  }

  open(): void {
    this.stopWatching = useConnection.subscribe(({ status }) => {
      // A socket that has opened is left to its heartbeat.
      if (status === 'online' && this.backOff.isWaiting) {
        void this.connect();
      }
    });
    void this.connect();
  }

  close(): void {
    this.stopWatching?.();
    this.backOff.reset();
    this.closeSocket();
  }

  /** The REST call comes first: it renews a stale token, and says why a socket would be refused. */
  async connect(): Promise<void> {
    const attempt = this.closeSocket();
    if (await this.catchUp(attempt)) {
      this.socket = openChatSocket(this.challengeId, currentSignIn()?.accessToken ?? '', {
        onOpen: () => {
          // For what was said between the call above and now.
          void this.catchUp(attempt).then(caughtUp => caughtUp && this.backOff.reset());
        },
        onFrame: frame => this.handleFrame(frame),
        onLost: () => this.tryAgainLater(),
      });
    }
  }

  async loadOlder(): Promise<void> {
    await this.transcript.loadOlder().then(
      () => this.publish(),
      () => undefined,
    );
  }

  /** Sending a message again keeps its id, so the server stores it once. */
  async send({
    id = newId(),
    text,
    photo,
  }: Pick<Outgoing, 'text' | 'photo'> & { id?: string }): Promise<void> {
    const message = { id, text, photo, failure: null };
    this.discard(id);
    this.store.setState(({ outgoing }) => ({ outgoing: [message, ...outgoing] }));
    try {
      requireConnection();
      const imageKey = photo && (await uploadPhoto(photo));
      if (!this.socket?.send({ type: 'message.send', id, text, imageKey })) {
        throw this.store.getState().error ?? new Unreachable();
      }
      await new Promise<void>(resolve => setTimeout(resolve, ECHO_WAIT_MS));
      if (this.store.getState().outgoing.includes(message)) {
        throw new Unreachable();
      }
    } catch (error) {
      this.fail(id, messageOf(error));
    }
  }

  discard(id: string): void {
    this.store.setState(({ outgoing }) => ({
      outgoing: outgoing.filter(message => message.id !== id),
    }));
  }

  async deleteMessage(id: string): Promise<void> {
    await call('deleteMessage', { params: { id } });
    this.handleFrame({ type: 'message.deleted', id });
  }

  private closeSocket(): number {
    this.socket?.close();
    this.socket = undefined;
    return (this.attempts += 1);
  }

  private tryAgainLater(): void {
    this.closeSocket();
    this.backOff.schedule(() => void this.connect());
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
    } else if (frame.type === 'error') {
      this.fail(frame.id, frame.message);
    }
    this.publish();
  }

  private fail(id: string | undefined, failure: string): void {
    this.store.setState(({ outgoing }) => ({
      outgoing: outgoing.map(message => (message.id === id ? { ...message, failure } : message)),
    }));
  }

  private publish(changes: Partial<RoomState> = {}): void {
    const { messages } = this.transcript;
    const outgoing = this.store
      .getState()
      .outgoing.filter(mine => !messages?.some(({ id }) => id === mine.id));
    this.store.setState({ ...changes, messages, outgoing });
  }
}
