import {
  endpoints,
  fillPath,
  type Endpoint,
  type EndpointName,
  type ParamsOf,
  type Parsed,
  type Sent,
} from '@wlc/domain';
import type { AxiosRequestConfig } from 'axios';
import { noteReadability } from '../../store/connection.ts';
import { UnreadableReply } from '../failures.ts';
import { bodyOf, transmit, transmitSignedIn } from './client.ts';

type Named<Name extends EndpointName> = (typeof endpoints)[Name];

export interface Arguments<Name extends EndpointName> {
  params?: ParamsOf<Named<Name>>;
  query?: Sent<Named<Name>, 'query'>;
  body?: Sent<Named<Name>, 'body'>;
}

export type Reply<Name extends EndpointName> = Parsed<Named<Name>, 'reply'>;

export interface CallOptions extends AxiosRequestConfig {
  /** Whose request it is. Unless its route is open, it is sent only while they are signed in. */
  userId?: string;
  /** Send with this token, in place of the signed-in user's. */
  accessToken?: string;
}

/** Sends one request to a route. Throws `Refusal`, `Unreachable` or `UnreadableReply`. */
export async function requestOnce<Name extends EndpointName>(
  name: Name,
  { params, query, body }: Arguments<Name> = {},
  { userId, accessToken, ...options }: CallOptions = {},
): Promise<Reply<Name>> {
  const { method, path, open, reply }: Endpoint = endpoints[name];
  const url = fillPath(path, key =>
    encodeURIComponent((params as Record<string, string>)[key] ?? ''),
  );
  const request = { method, url, params: query, data: body, ...options };
  const answer = await (open || accessToken
    ? transmit(request, accessToken)
    : transmitSignedIn(request, userId));
  try {
    const read = bodyOf(answer, reply) as Reply<Name>;
    noteReadability(name, true);
    return read;
  } catch (error) {
    noteReadability(name, !(error instanceof UnreadableReply));
    throw error;
  }
}
