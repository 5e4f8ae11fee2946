import type { IncomingMessage } from 'node:http';
import { fieldRefusal, HEADERS, Refusal } from '@wlc/domain';
import type { RequestHandler } from 'express';
import semver from 'semver';
import type { Settings } from '../config/settings.ts';
import { discardBody } from './bodies.ts';

const HEADER_KEY = HEADERS.appVersion.toLowerCase();
const UNREADABLE = `${HEADERS.appVersion} must be a version such as 1.2.3.`;

/** Refuses an app that is older than the oldest served. A request that names no version passes. */
export function requireServedApp({ oldestAppVersion }: Settings, request: IncomingMessage): void {
  const sent = request.headers[HEADER_KEY];
  if (sent === undefined) {
    return;
  }
  const version = semver.parse(String(sent));
  if (version === null) {
    throw fieldRefusal('invalid', HEADERS.appVersion, UNREADABLE);
  }
  if (semver.lt(version, oldestAppVersion)) {
    throw new Refusal('app_too_old');
  }
}

export function refuseOldApps(settings: Settings): RequestHandler {
  return (request, response, next) => {
    try {
      requireServedApp(settings, request);
    } catch (refusal) {
      const refuse = (): void => next(refusal);
      // Closing a connection in the middle of an upload resets it, and the sender loses the reply.
      return response.shouldKeepAlive ? refuse() : discardBody(request).then(refuse, refuse);
    }
    next();
  };
}
