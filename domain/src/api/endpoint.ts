import type { z } from 'zod';

export const HEADERS = {
  /** The server refuses an app older than the oldest that it serves. Other programs leave it out. */
  appVersion: 'X-App-Version',
  timeZone: 'X-Time-Zone',
  utcOffset: 'X-Utc-Offset',
  /** On every reply: sets the app's clock, and tells our replies from a Wi-Fi login page's. */
  serverTime: 'X-Server-Time',
} as const;

/** One route, declared once for the server, the app and the OpenAPI document. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Parameters are in braces. */
  path: string;
  summary: string;
  /** Needs no access token. */
  open?: true;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Takes a multipart `file` in place of a JSON body. */
  upload?: true;
  /** Answers 201, or 200 when it was already done. */
  creates?: true;
  /** With neither `reply` nor `download`, it answers 204. */
  reply?: z.ZodType;
  /** The media type of a reply that is a file. */
  download?: string;
}

type ParameterNames<Path extends string> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Name | ParameterNames<Rest>
  : never;

type Part = 'query' | 'body' | 'reply';

export type ParamsOf<E extends Endpoint> = Record<ParameterNames<E['path']>, string>;
/** A part as its sender writes it. */
export type Sent<E extends Endpoint, P extends Part> = E[P] extends z.ZodType
  ? z.input<E[P]>
  : undefined;
/** A part once it has been validated. */
export type Parsed<E extends Endpoint, P extends Part> = E[P] extends z.ZodType
  ? z.output<E[P]>
  : undefined;

export function fillPath(path: string, valueOf: (name: string) => string): string {
  return path.replace(/\{(\w+)\}/g, (_, name: string) => valueOf(name));
}

export function mediaUrl(key: string): string {
  return `/media/${key}`;
}
