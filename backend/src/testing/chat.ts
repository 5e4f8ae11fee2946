import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerFrame } from '@wlc/domain';
import WebSocket from 'ws';
import type { Client } from './client.ts';

/** Waits until `attempt` stops throwing. */
export async function eventually<Result>(
  attempt: () => Result | Promise<Result>,
  timeoutMs = 20_000,
): Promise<Result> {
  for (const began = performance.now(); ; await sleep(10)) {
    try {
      return await attempt();
    } catch (error) {
      if (performance.now() - began > timeoutMs) {
        throw error;
      }
    }
  }
}

/** Rejects with "Unexpected server response: 403" and the like when the upgrade is refused. */
export async function openChat(url: string, person: Client, challengeId: string) {
  const token = await person.freshToken();
  const socket = new WebSocket(
    `${url.replace(/^http/, 'ws')}/ws?challengeId=${challengeId}`,
    token ? ['bearer', token] : [],
    { rejectUnauthorized: false },
  );
  const frames: ServerFrame[] = [];
  socket.on('message', data => frames.push(JSON.parse(String(data))));
  const closed = new Promise<number>(resolve => socket.on('close', resolve));
  await once(socket, 'open');
  socket.on('error', () => {});

  return {
    socket,
    frames,
    closed,
    texts: () =>
      frames.flatMap(frame => (frame.type === 'message.new' ? [frame.message.text] : [])),
    /** Resolves to the message as stored, or to the error frame. */
    async say(text: string, more: { id?: string; imageKey?: string } = {}) {
      const { id = crypto.randomUUID() } = more;
      const from = frames.length;
      socket.send(JSON.stringify({ type: 'message.send', text, ...more, id }));
      return eventually(() => {
        const answers = frames
          .slice(from)
          .map(frame => (frame.type === 'message.new' ? frame.message : frame));
        const answer = answers.find(other => 'id' in other && other.id === id);
        if (!answer) {
          throw new Error(`No answer to "${text}"`);
        }
        return answer as { id: string; text?: string; code?: string };
      });
    },
  };
}
