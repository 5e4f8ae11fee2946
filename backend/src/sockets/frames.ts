import { messageInput, parseOrRefuse, Refusal, type Message, type ServerFrame } from '@wlc/domain';
import { z } from 'zod';
import type { Context } from '../context/context.ts';
import { refusalFor } from '../middleware/refusals.ts';
import { replayDespite, type Created } from '../requests/replay.ts';
import { replayMessage, sendMessage } from '../services/chat/messages.ts';
import { encodeFrame, sendFrame, type ChatClient } from './rooms.ts';

const envelope = z.looseObject({ type: z.enum(['message.send', 'ping']) });

function readFrame(data: Buffer): z.infer<typeof envelope> {
  try {
    return envelope.parse(JSON.parse(data.toString()));
  } catch {
    throw new Refusal('malformed', 'Send JSON whose type is "message.send" or "ping".');
  }
}

function storeMessage(
  context: Context,
  { caller, challengeId }: ChatClient,
  frame: unknown,
): Promise<Created<Message>> {
  try {
    return sendMessage(context, caller, challengeId, parseOrRefuse(messageInput, frame));
  } catch (refusal) {
    return replayDespite(refusal, frame, id => replayMessage(context.db, caller, id));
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

/** Answers frames in order, and reads no more while any wait, so a fast sender fills no memory. */
export function answerFrames(context: Context, client: ChatClient): void {
  const { socket } = client;
  let latest = Promise.resolve();
  socket.on('message', (data: Buffer) => {
    socket.pause();
    const turn = latest.then(async () => {
      const reply = socket.readyState === socket.OPEN && (await replyTo(context, client, data));
      if (reply) {
        sendFrame(socket, encodeFrame(reply));
      }
      if (latest === turn) {
        socket.resume();
      }
    });
    latest = turn;
  });
}
