import type { Server } from 'node:http';
import type { Context } from '../services/context.ts';

export function serveChat(_server: Server, _context: Context): { close(): void } {
  return { close() {} };
}
