import { messageInput, parseOrRefuse, Refusal, type Message, type ServerFrame } from '@wlc/domain';
import type AsyncLock from 'async-lock';
import { z } from 'zod';
import type { Context } from '../context/context.ts';
import { refusalFor } from '../middleware/refusals.ts';
import { storeWithinLimits } from '../middleware/storageLimits.ts';
import { parseJson } from '../requests/json.ts';
import { replayDespite, type Created } from '../requests/replay.ts';
import { replayMessage, sendMessage } from '../services/chat/messages.ts';
import { encodeFrame, sendFrame, type ChatClient } from './room.ts';
import type { Rooms } from './rooms.ts';

const envelope = z.looseObject({ type: z.enum(['message.send', 'ping']) });

function readFrame(data: Buffer): z.infer<typeof envelope> {
  try {
    return envelope.parse(parseJson(data.toString()));
  } catch {
    throw new Refusal('malformed', 'Send JSON whose type is "message.send" or "ping".');
  }
}

function storeMessage(
  context: Context,
  { caller, challengeId }: ChatClient,
  frame: unknown,
): Promise<Created<Message>> {
  const replayOr = (refusal: unknown): Promise<Created<Message>> =>
    replayDespite(refusal, frame, id => replayMessage(context.db, caller, id));
  try {
    const input = parseOrRefuse(messageInput, frame);
    const send = (): Promise<Created<Message>> => sendMessage(context, caller, challengeId, input);
    return storeWithinLimits(context, { kind: 'messages', who: caller.id }, send, replayOr);
  } catch (refusal) {
    return replayOr(refusal);
  }
}

/** The reply for the sender alone, if any: a new message reaches them with everyone else. */
async function replyTo(
  context: Context,
  client: ChatClient,
  data: Buffer,
): Promise<ServerFrame | undefined> {
  let id: string | undefined;
  try {
    const frame = readFrame(data);
    if (frame.type === 'ping') {
      return { type: 'pong' };
    }
    id = typeof frame.id === 'string' ? frame.id : undefined;
    await context.limits.consume('messages', client.caller.id);
    const { record, isNew } = await storeMessage(context, client, frame);
    return isNew ? undefined : { type: 'message.new', message: record };
  } catch (error) {
    return { type: 'error', id, ...refusalFor(context, error).toJSON() };
  }
}

/**
 * Answers an account's frames in order and in turn with its requests, however many sockets it has.
 * A socket is not read while its frames wait, so a fast sender fills no memory.
 */
export function answerFrames(
  context: Context,
  { rooms, accountTurns }: { rooms: Rooms; accountTurns: AsyncLock },
  client: ChatClient,
): void {
  const { socket, caller, sender } = client;
  const isOpen = (): boolean => socket.readyState === socket.OPEN;
  let waiting = 0;
  socket.on('message', (data: Buffer) => {
    if (!isOpen()) {
      return;
    }
    socket.pause();
    waiting += 1;
    void accountTurns.acquire(caller.id, async () => {
      const reply = await context.queues.turns
        .run(sender, async () => isOpen() && replyTo(context, client, data))
        .catch((error: unknown): ServerFrame => ({
          type: 'error',
          ...refusalFor(context, error).toJSON(),
        }));
      if (reply) {
        sendFrame(socket, encodeFrame(reply));
      }
      // A sender waits for their message to go round, so a large room builds up no backlog.
      await rooms.delivered(client.challengeId);
      waiting -= 1;
      if (waiting === 0 && isOpen()) {
        socket.resume();
      }
    });
  });
}
