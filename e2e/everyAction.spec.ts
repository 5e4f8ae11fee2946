import { endpoints } from '@wlc/domain';
import { TestServer } from '../backend/src/testing/testServer.ts';
import { Attempt } from './everyAction/attempt.ts';
import { Device } from './everyAction/device.ts';
import { Network } from './everyAction/network.ts';
import { ACTIONS, WITHOUT_ACTION } from './everyAction/table.ts';
import { TRIALS } from './everyAction/trials.ts';
import { test as base, expect } from './support/fixtures.ts';

const test = base.extend({
  // Without TLS, as behind any proxy.
  async server({ webBuildFolder }, use) {
    const server = await new TestServer().start({ ticking: true, webBuildFolder });
    await use(server);
    await server.stop();
  },
});

test('every route that changes something has a row', () => {
  const changing = Object.entries(endpoints).flatMap(([name, { method }]) =>
    method === 'get' ? [] : name,
  );
  const covered = [...new Set(ACTIONS.map(({ route }) => route)), ...Object.keys(WITHOUT_ACTION)];
  expect(covered.sort()).toEqual([...changing, 'message.send'].sort());
});

for (const action of ACTIONS) {
  test(`${action.name} (${action.route})`, async ({ server, phone }) => {
    const network = await new Network(server, action.route).start();
    try {
      const page = await phone(undefined, {
        baseURL: network.url,
        reducedMotion: 'reduce',
        serviceWorkers: 'block',
      });
      const device = await new Device(page, server).start();
      for (const [name, trial] of Object.entries(TRIALS)) {
        await test.step(name, async () => {
          await trial(await new Attempt(action, device, server).start(), network);
          network.mend();
          await device.signOut();
        });
      }
    } finally {
      network.stop();
    }
  });
}
