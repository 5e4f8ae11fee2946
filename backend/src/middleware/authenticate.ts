import { HEADERS } from '@wlc/domain';
import type { Request } from 'express';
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
