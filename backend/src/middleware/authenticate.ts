import { HEADERS } from '@wlc/domain';
import type { Request } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import type { Context } from '../context/context.ts';
import type { Caller } from '../requests/caller.ts';
import { identify } from '../services/accounts/signIns.ts';
import { resolveTimeZone } from '../time/timeZones.ts';

export async function authenticate(context: Context, request: Request): Promise<Caller> {
  const accessToken = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  const identity = await identify(context, accessToken);
  await context.limits.consume('requests', identity.id);
  const timeZone = resolveTimeZone(request.get(HEADERS.timeZone), request.get(HEADERS.utcOffset));
  return { ...identity, timeZone };
}

/** The network that a limit counts by: an IPv4 address, or an IPv6 subnet. */
export function addressOf(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}
