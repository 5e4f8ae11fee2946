import { randomUUID } from 'node:crypto';
import { eraseDeletedAccounts } from '../../backend/src/services/accountDeletion/deletion.ts';
import { eventually } from '../../backend/src/testing/chat.ts';
import { PASSWORD } from '../../backend/src/testing/testServer.ts';
import type { Fault } from './proxy.ts';
import { rigPerTest } from './rig.ts';

const rig = rigPerTest();

const storedKeys = () => [...rig.phone.storage.keys()];
const deleteAccount = (password = PASSWORD) => rig.phone.app.deleteAccount(password);
/** The request that any screen makes when it is shown. */
const showScreen = () => rig.phone.app.call('getHome').catch(() => undefined);
const untilWiped = () =>
  eventually(() => expect([storedKeys(), rig.phone.keptPhotos]).toEqual([['clock'], []]));

/** Uploads always fail, so that the proof stays queued. */
function inject(decide: (request: string) => Fault | undefined = () => undefined) {
  rig.proxy.decide = request => (request === 'POST /media' ? 503 : decide(request));
}

/** The deletion meets `fault`, and nothing gets through after it. */
function loseLineAtDeletion(fault: Fault) {
  inject(request => {
    if (request === 'DELETE /account') {
      inject(() => 'drop request');
      return fault;
    }
  });
}

const endSignInElsewhere = () =>
  rig.ana.ok('POST /account/password', { currentPassword: PASSWORD, password: PASSWORD });

async function expectProofSentOnReturn() {
  rig.proxy.decide = () => undefined;
  rig.phone.comeToFront();
  await eventually(() => expect(rig.phone.app.useUserData.getState().loadedFor).toBeNull());
  await eventually(() =>
    expect(rig.proxy.answered).toContain(`GET /users/${rig.ana.id}/deletion 200`),
  );
  await rig.signIn(rig.ana);
  await eventually(async () => expect(await rig.storedEntries()).toHaveLength(1));
}

beforeEach(async () => {
  inject();
  await rig.log('Meal');
});

describe('the outbox and its photos are wiped', () => {
  test.each([false, true])('by deleting the account (device full: %s)', async isFull => {
    rig.phone.isStorageFull = isFull;
    await deleteAccount();
    expect([storedKeys(), rig.phone.keptPhotos]).toEqual([['clock'], []]);
  });

  test('on reconnect, if the reply was lost', async () => {
    loseLineAtDeletion('drop reply');
    await expect(deleteAccount()).rejects.toThrow('No connection');
    inject();
    await showScreen();
    await untilWiped();
  });

  test('at the next start, if the app was killed before it knew', async () => {
    loseLineAtDeletion('drop reply');
    await expect(deleteAccount()).rejects.toThrow('No connection');
    rig.phone.kill();
    inject();
    await rig.phone.launch();
    await showScreen();
    await untilWiped();
  });

  test('on reconnect, if the reply was lost and its owner signed out', async () => {
    loseLineAtDeletion('drop reply');
    await expect(deleteAccount()).rejects.toThrow('No connection');
    await rig.phone.app.signOut();
    inject();
    rig.phone.comeToFront();
    await untilWiped();
  });

  test('after a deletion on another device, and its erasure', async () => {
    await rig.ana.ok('DELETE /account', { password: PASSWORD });
    await eraseDeletedAccounts(rig.server.context);
    await showScreen();
    await untilWiped();
  });
});

describe('an account that was not deleted keeps its outbox when the sign-in ends', () => {
  test('after a wrong password', async () => {
    await expect(deleteAccount('not my password')).rejects.toMatchObject({ status: 403 });
    await endSignInElsewhere();
    await expectProofSentOnReturn();
  });

  test('after a try made offline', async () => {
    inject(() => 'drop request');
    await expect(deleteAccount()).rejects.toThrow('No connection');
    await endSignInElsewhere();
    await expectProofSentOnReturn();
  });

  test('before the try', async () => {
    await endSignInElsewhere();
    await expect(deleteAccount()).rejects.toMatchObject({ status: 401 });
    await expectProofSentOnReturn();
  });

  test('after a lost request and a reconnect', async () => {
    loseLineAtDeletion('drop request');
    await expect(deleteAccount()).rejects.toThrow('No connection');
    inject();
    rig.phone.comeToFront();
    expect(await showScreen()).toBeDefined();
    await endSignInElsewhere();
    await expectProofSentOnReturn();
  });

  test('after a lost request, with no reconnect between', async () => {
    loseLineAtDeletion('drop request');
    await expect(deleteAccount()).rejects.toThrow('No connection');
    await endSignInElsewhere();
    await expectProofSentOnReturn();
  });

  test('by signing out after a lost request', async () => {
    loseLineAtDeletion('drop request');
    await expect(deleteAccount()).rejects.toThrow('No connection');
    await rig.phone.app.signOut();
    await expectProofSentOnReturn();
  });
});

test('a server that does not know an account does not call it deleted', async () => {
  expect(await rig.ana.ok(`GET /users/${randomUUID()}/deletion`)).toEqual({ deleted: false });
});
