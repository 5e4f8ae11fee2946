import type { RequestHandler } from 'express';
import type { Log } from '../config/log.ts';

/** Logs the route's pattern, never the address asked for, which can hold anything. */
export function accessLog(log: Log): RequestHandler {
  return (request, response, next) => {
    const began = performance.now();
    response.once('finish', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const ms = Math.round(performance.now() - began);
      log.http('request', { method: request.method, route, status: response.statusCode, ms });
    });
    next();
  };
}
