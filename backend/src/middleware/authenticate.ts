import { HEADERS } from '@wlc/domain';
import type { Request } from 'express';
import type { Context } from '../context/context.ts';
import type { Sender } from '../rateLimits/fairQueue.ts';
import type { Caller } from '../requests/caller.ts';
import { identify } from '../services/accounts/signIns.ts';
import { resolveTimeZone } from '../time/timeZones.ts';
import { senderOf } from './senders.ts';

export async function authenticate(context: Context, request: Request): Promise<Caller> {
  const accessToken = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  const identity = await identify(context, accessToken);
  await context.limits.consume('requests', identity.id);
  const timeZone = resolveTimeZone(request.get(HEADERS.timeZone), request.get(HEADERS.utcOffset));
  return { ...identity, timeZone };
}

/** Admits a request that needs no token. Each route counts apart, so a flood of one spares the rest. */
export async function admitVisitor(
  context: Context,
  request: Request,
  route: string,
): Promise<Sender> {
  const sender = senderOf(context, request, route);
  await context.limits.consume('openRequests', `${sender.address} ${route}`);
  return sender;
}
