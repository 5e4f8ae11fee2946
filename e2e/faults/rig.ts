import fs from 'node:fs';
import type { Challenge } from '@wlc/domain';
import { joinNew, publishJanuary } from '../../backend/src/testing/challenges.ts';
import { eventually } from '../../backend/src/testing/chat.ts';
import type { Client } from '../../backend/src/testing/client.ts';
import { PASSWORD, serverPerTest } from '../../backend/src/testing/testServer.ts';
import { Phone } from './phone.ts';
import { FaultProxy } from './proxy.ts';

// A killed app's timers must not keep the test process alive.
const { setTimeout } = globalThis;
Object.assign(globalThis, {
  setTimeout: (...args: Parameters<typeof setTimeout>) => setTimeout(...args).unref(),
});

/** For each test: a server, a proxy, and a phone on which Ana is signed in and in JANUARY. */
export function rigPerTest() {
  const server = serverPerTest();
  const rig = {
    server,
    proxy: undefined as unknown as FaultProxy,
    phone: undefined as unknown as Phone,
    ana: undefined as unknown as Client,
    moderator: undefined as unknown as Client,
    challenge: undefined as unknown as Challenge,
    /** How far the phone's clock is ahead of the server's. */
    skewMs: 0,

    async signIn({ email, id }: Client) {
      const { app } = rig.phone;
      await app.saveSignIn(await app.call('signIn', { body: { email, password: PASSWORD } }));
      await eventually(() => expect(app.useUserData.getState().loadedFor).toBe(id));
    },

    /** Through the app's cache, as a screen gets it. */
    fetchChallenge(id = rig.challenge.id) {
      const { queryClient, keyFor, call } = rig.phone.app;
      const args = { params: { id } };
      return queryClient.fetchQuery({
        queryKey: keyFor('getChallenge', args),
        queryFn: () => call('getChallenge', args),
      });
    },

    async log(name: string, challenge = rig.challenge, more: object = {}) {
      const activity = challenge.activities.find(candidate => candidate.name === name)!;
      const photo = activity.proofRequired ? await rig.phone.takePhoto() : undefined;
      await rig.phone.app.createEntry({
        challenge,
        activity,
        photo,
        note: `Note on ${name}`,
        ...more,
      });
    },

    async storedEntries(member = rig.ana) {
      return (await member.ok(`GET /challenges/${rig.challenge.id}/entries`)).items.reverse();
    },

    untilSent: () => eventually(() => expect(rig.phone.items).toEqual([])),
  };

  beforeEach(async () => {
    jest.spyOn(Date, 'now').mockImplementation(() => server.now() + rig.skewMs);
    rig.skewMs = 0;
    const { creator, challenge } = await publishJanuary(server);
    rig.moderator = creator;
    rig.ana = await joinNew(server, challenge, 'Ana');
    server.travelTo('2027-01-10T12:00:00Z');
    rig.proxy = new FaultProxy(server);
    rig.phone = new Phone(await rig.proxy.listen());
    await rig.phone.launch();
    await rig.signIn(rig.ana);
    rig.challenge = await rig.fetchChallenge(challenge.id);
  });

  afterEach(() => {
    rig.phone.kill();
    rig.proxy.close();
    fs.rmSync(rig.phone.folder, { recursive: true });
    jest.restoreAllMocks();
  });
  return rig;
}
