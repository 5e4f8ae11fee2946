import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import net from 'node:net';
import { promisify } from 'node:util';
import { endpoints, fillPath, HEADERS, PHOTO } from '@wlc/domain';
import semver from 'semver';
import WebSocket from 'ws';
import { version } from '../../package.json';
import { readSettings } from '../config/settings.ts';
import { serverPerTest } from '../testing/testServer.ts';

const TOO_OLD = {
  code: 'app_too_old',
  message: 'This version of the app is too old. Please update it.',
};

describe('a server whose oldest app is 0.1.10', () => {
  const server = serverPerTest({ env: { OLDEST_APP_VERSION: '0.1.10' } });
  const OLD_APP = { [HEADERS.appVersion]: '0.1.9' };

  test('refuses an older app on every route, whatever its token and body', async () => {
    for (const { method, path } of Object.values(endpoints)) {
      const route = `${method} ${fillPath(path, () => crypto.randomUUID())}`;
      const reply = await server.visitor().raw(route).set(OLD_APP).type('json').send('{broken');
      expect([route, reply.status, reply.body]).toEqual([route, 426, TOO_OLD]);
      expect(reply.get(HEADERS.serverTime)).toBeDefined();
    }
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`, { headers: OLD_APP });
    await expect(once(socket, 'open')).rejects.toThrow('426');
  });

  test('serves that version, later ones, and a program that names none', async () => {
    const ana = await server.member();
    for (const served of ['0.1.10', '0.1.10+7', '0.2.0-beta.1', '10.0.0']) {
      await ana.raw('GET /account').set(HEADERS.appVersion, served).expect(200);
    }
    expect(await ana.ok('GET /about')).toEqual({
      supportContact: null,
      oldestAppVersion: '0.1.10',
    });
  });

  test.each(['', 'new', '1.2', '1.2.3, 1.2.4', `1.2.${'9'.repeat(20)}`])(
    'names the header when it cannot read "%s"',
    async unreadable => {
      const reply = await server.visitor().raw('GET /about').set(HEADERS.appVersion, unreadable);
      expect([reply.status, reply.body.code]).toEqual([422, 'invalid']);
      expect(Object.keys(reply.body.fields)).toEqual([HEADERS.appVersion]);
    },
  );

  test.each(['keep-alive', 'close'])(
    'tells an uploader that reads only once it has sent (%s)',
    async connection => {
      const socket = net.connect(Number(new URL(server.url).port), '127.0.0.1').pause();
      const send = promisify<string | Buffer>(socket.write.bind(socket));
      await send(
        `POST /media HTTP/1.1\r\nHost: localhost\r\nConnection: ${connection}\r\n` +
          `${HEADERS.appVersion}: 0.1.9\r\nContent-Length: ${PHOTO.maxBytes}\r\n\r\n`,
      );
      for (let part = 0; part < 5; part += 1) {
        // Another request's round trip gives the server the time to answer, and to close.
        await server.visitor().ok('GET /health');
        await send(Buffer.alloc(PHOTO.maxBytes / 5));
      }
      expect(String(await once(socket.resume(), 'data'))).toMatch(/^HTTP\/1.1 426 /);
      socket.destroy();
      expect(await readdir(server.context.folder.incoming)).toEqual([]);
    },
  );
});

test('OLDEST_APP_VERSION is a version, and no newer than the server', () => {
  const oldestFor = (text: string) => readSettings({ OLDEST_APP_VERSION: text }).oldestAppVersion;
  expect([oldestFor(''), oldestFor(version)]).toEqual(['0.1.0', version]);
  expect(() => oldestFor('0.2')).toThrow('OLDEST_APP_VERSION must be a version such as 1.2.3.');
  expect(() => oldestFor(semver.inc(version, 'patch')!)).toThrow(`must be at most ${version}`);
});

test('the server and the web app that it serves have one version', () => {
  const versions = ['.', 'domain', 'frontend'].map(
    workspace => require(`../../../${workspace}/package.json`).version,
  );
  expect(versions).toEqual([version, version, version]);
});
