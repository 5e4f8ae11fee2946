import {
  endpoints,
  HEADERS,
  readReply,
  Refusal,
  REFUSALS,
  refusalSchema,
  tokensSchema,
  type SignedIn,
  type Tokens,
} from '@wlc/domain';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { SERVER_URL } from '../../config/server';
import { APP_VERSION } from '../../config/version.ts';
import { amendSignIn, currentSignIn, saveSignIn } from '../../store/auth.ts';
import { noteReadability, setConnectionStatus } from '../../store/connection.ts';
import { Unreachable, UnreadableReply } from '../failures.ts';
import { noteServerTime } from '../serverClock.ts';
import { KEEP_ALIVE } from './keepAlive';

const [TOO_OLD_STATUS] = REFUSALS.app_too_old;

// A refusal's message is shown even when its fields are in a form that this app does not know.
const lenientRefusal = refusalSchema.extend({
  fields: refusalSchema.shape.fields.catch(undefined),
});

const http = axios.create({ baseURL: SERVER_URL, timeout: 20_000, validateStatus: null });

export function phoneTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Resolves to any reply of our server's, whatever its status. */
export async function transmit(
  request: AxiosRequestConfig,
  accessToken?: string,
): Promise<AxiosResponse<unknown>> {
  const sentAt = Date.now();
  const headers = {
    Authorization: accessToken && `Bearer ${accessToken}`,
    [HEADERS.appVersion]: APP_VERSION,
    [HEADERS.timeZone]: phoneTimeZone(),
    [HEADERS.utcOffset]: -new Date().getTimezoneOffset(),
    ...request.headers,
  };
  const reply = await http.request<unknown>({ ...request, headers }).catch(() => undefined);
  const serverTime = Date.parse(String(reply?.headers[HEADERS.serverTime.toLowerCase()]));
  if (!reply || Number.isNaN(serverTime)) {
    // An upload that the app itself stopped says nothing of the connection.
    if (!request.signal?.aborted) {
      setConnectionStatus('offline');
    }
    throw new Unreachable();
  }
  noteServerTime(serverTime, sentAt);
  setConnectionStatus(reply.status === TOO_OLD_STATUS ? 'outdated' : 'online');
  return reply;
}

/** A reply's body, or the refusal that it carries. */
export function bodyOf({ status, data }: AxiosResponse<unknown>, schema?: z.ZodType): unknown {
  if (status >= 300) {
    const unexplained = { code: '', message: `The server could not do that (error ${status}).` };
    throw Refusal.fromReply(status, lenientRefusal.safeParse(data).data ?? unexplained);
  }
  const parsed = schema ? readReply(schema, data) : { success: true, data };
  if (!parsed.success) {
    throw new UnreadableReply();
  }
  return parsed.data;
}

/** The same sign-in as it is now. Throws once it has ended, so nothing goes out as someone else. */
function stillSignedIn(earlier: SignedIn | null): SignedIn {
  const signIn = currentSignIn();
  if (!signIn || signIn.refreshToken !== earlier?.refreshToken) {
    throw new Refusal('unauthorized');
  }
  return signIn;
}

function askForTokens({ refreshToken }: Tokens): Promise<AxiosResponse<unknown>> {
  const { method, path } = endpoints.refresh;
  return transmit({ method, url: path, data: { refreshToken } });
}

/** Ends a sign-in on the server, if that can be reached. It forgets an unused one by itself. */
export async function revokeTokens(tokens: Tokens): Promise<void> {
  const request = { method: endpoints.signOut.method, url: endpoints.signOut.path, ...KEEP_ALIVE };
  try {
    if ((await transmit(request, tokens.accessToken)).status === 401) {
      const fresh = bodyOf(await askForTokens(tokens), tokensSchema) as Tokens;
      await transmit(request, fresh.accessToken);
    }
  } catch {
    // The tokens are gone from this device either way.
  }
}

async function refresh(signIn: SignedIn): Promise<void> {
  const reply = await askForTokens(signIn);
  stillSignedIn(signIn);
  // Nothing else signs out: even a new token can expire while the app is suspended.
  if (reply.status === 401) {
    await saveSignIn(null, signIn.user);
  }
  // An `UnreadableReply` from here would say that the caller's own request had been carried out.
  const tokens = tokensSchema.safeParse(bodyOf(reply)).data;
  noteReadability('refresh', tokens !== undefined);
  if (!tokens) {
    throw new Refusal('app_too_old');
  }
  amendSignIn(tokens);
}

let refreshing: Promise<void> | undefined;

/** All who met a 401 with `stale`'s token share one refresh. */
async function renewed(stale: SignedIn): Promise<SignedIn> {
  if (stillSignedIn(stale).accessToken === stale.accessToken) {
    await (refreshing ??= refresh(stale).finally(() => (refreshing = undefined)));
  }
  return stillSignedIn(stale);
}

/** Sends as whoever is signed in; with `userId`, only if that is who it is. */
export async function transmitSignedIn(
  request: AxiosRequestConfig,
  userId?: string,
): Promise<AxiosResponse<unknown>> {
  const signIn = stillSignedIn(currentSignIn());
  if (userId !== undefined && signIn.user.id !== userId) {
    throw new Refusal('unauthorized');
  }
  let reply = await transmit(request, signIn.accessToken);
  if (reply.status === 401) {
    reply = await transmit(request, (await renewed(signIn)).accessToken);
  }
  stillSignedIn(signIn);
  return reply;
}
