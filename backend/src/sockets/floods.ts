import type { Duplex } from 'node:stream';
import { CHAT_CLOSE_CODES } from '@wlc/domain';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { WebSocket } from 'ws';
import { RateRefusal } from '../rateLimits/rateRefusal.ts';

/** For each account. Twenty idle apps send 130 frames a minute, and an account 60 messages. */
const PER_MINUTE = { openings: 120, frames: 600, bytes: 2 * 1024 * 1024 };

// A frame sent a byte at a time costs a read for each byte.
const LEAST_BYTES_PER_READ = 256;

function perMinute(points: number): RateLimiterMemory {
  return new RateLimiterMemory({ points, duration: 60 });
}

/**
 * Counts what an account sends over all its sockets, open or past. The counts stay on this node,
 * whose time they protect: asking Redis about each frame would be a flood of its own.
 */
export class FloodGuard {
  private readonly openings = perMinute(PER_MINUTE.openings);
  private readonly frames = perMinute(PER_MINUTE.frames);
  private readonly bytes = perMinute(PER_MINUTE.bytes);

  /** Counts a new socket. Refuses one too many, and any until the minute of a flood is over. */
  async admit(userId: string): Promise<void> {
    for (const [limiter, what] of [
      [this.frames, `${PER_MINUTE.frames} chat frames a minute`],
      [this.bytes, `${PER_MINUTE.bytes / 1024 / 1024} MB of chat frames a minute`],
    ] as const) {
      const used = await limiter.get(userId);
      if (used && used.consumedPoints > limiter.points) {
        throw new RateRefusal(what, used.msBeforeNext);
      }
    }
    await this.openings.consume(userId).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw new RateRefusal(`${PER_MINUTE.openings} new chat sockets a minute`, msBeforeNext);
    });
  }

  /** Closes the socket at its first frame or byte past a limit. */
  watch(userId: string, socket: WebSocket, connection: Duplex): void {
    function shutOut(): void {
      socket.close(CHAT_CLOSE_CODES.flooding);
      // A flooder ignores the close frame, so nothing more is read while the close times out.
      socket.pause();
    }
    for (const kind of ['message', 'ping', 'pong']) {
      socket.on(kind, () => void this.frames.consume(userId).catch(shutOut));
    }
    // Bytes also cover what raises no event: fragments, and all that follows a broken frame.
    connection.on('data', ({ length }: Buffer) => {
      this.bytes.consume(userId, Math.max(length, LEAST_BYTES_PER_READ)).catch(shutOut);
    });
  }
}
