import { HEADERS } from '@wlc/domain';
import supertest from 'supertest';
import { makePhoto } from './photos.ts';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

// Short of a token's 15 minutes, so that a test can move the clock and carry on.
const REFRESH_AFTER_MS = 10 * 60_000;

let photosMade = 0;

/** One person's view of the API. A request is written as `'POST /entries'`. */
export class Client {
  id = '';
  email = '';
  accessToken = '';
  refreshToken = '';
  timeZone: string | undefined;
  server: { url: string; now(): number };
  private refreshedAt = 0;

  constructor(server: Client['server'], timeZone?: string) {
    this.server = server;
    this.timeZone = timeZone;
  }

  /** A bare supertest request with this person's headers, and no refresh. */
  raw(route: string) {
    const [method, path] = route.split(' ');
    const request = supertest(this.server.url)[method!.toLowerCase() as Method](path!);
    if (this.server.url.startsWith('https')) {
      request.disableTLSCerts();
    }
    return request.set({
      ...(this.accessToken && { Authorization: `Bearer ${this.accessToken}` }),
      ...(this.timeZone && { [HEADERS.timeZone]: this.timeZone }),
    });
  }

  async freshToken() {
    if (this.refreshToken && Math.abs(this.server.now() - this.refreshedAt) > REFRESH_AFTER_MS) {
      const reply = await this.raw('POST /auth/refresh').send({ refreshToken: this.refreshToken });
      this.accessToken = reply.body.accessToken ?? this.accessToken;
      this.refreshedAt = this.server.now();
    }
    return this.accessToken;
  }

  async send(route: string, body?: object) {
    await this.freshToken();
    return this.raw(route).send(body);
  }

  /** The reply's body; throws on a refusal. */
  async ok(route: string, body?: object) {
    return bodyOf(route, await this.send(route, body));
  }

  /** `'201'`, or `'409 already_logged'`. */
  async outcome(route: string, body?: object) {
    const reply = await this.send(route, body);
    return reply.ok ? String(reply.status) : `${reply.status} ${reply.body.code}`;
  }

  signUp(email: string, password: string) {
    return this.enter('POST /auth/signup', email, password);
  }

  signIn(email: string, password: string) {
    return this.enter('POST /auth/login', email, password);
  }

  /** Uploads this JPEG, or one never seen before, and gives its key. */
  async upload(jpeg?: Buffer): Promise<string> {
    const file = jpeg ?? (await makePhoto((photosMade += 1) + 1_000_000));
    await this.freshToken();
    return bodyOf('POST /media', await this.raw('POST /media').attach('file', file, 'photo.jpg'))
      .key;
  }

  private async enter(route: string, email: string, password: string) {
    const { accessToken, refreshToken, user } = await this.ok(route, { email, password });
    Object.assign(this, { accessToken, refreshToken, id: user.id, email: user.email });
    this.refreshedAt = this.server.now();
    return this;
  }
}

function bodyOf(route: string, reply: supertest.Response) {
  if (!reply.ok) {
    throw new Error(`${route} answered ${reply.status} ${reply.text}`);
  }
  return reply.body;
}
