import { PASSWORD, type TestServer } from '../../../backend/src/testing/testServer.ts';
import { uploadTiny } from './photos.ts';

export type Accounts = Awaited<ReturnType<typeof createAccounts>>;

export async function createAccounts(server: TestServer) {
  const accounts = {
    mia: await server.moderator('Mia'),
    max: await server.moderator('Max'),
    ana: await server.member('Ana', 'Europe/Berlin'),
    bo: await server.member('Bo', 'America/New_York'),
    cy: await server.member('李明 😀', 'Asia/Shanghai'),
    di: await server.member('Di'),
    ed: await server.member('Ed'),
    fay: await server.member('Fay'),
    gus: await server.member('Gus'),
    newcomer: await server.visitor().signUp('newcomer@example.com', PASSWORD),
  };
  const { ana } = accounts;
  await ana.ok('PATCH /account', { goal: 'Run 5 km', avatarKey: await uploadTiny(ana) });
  return accounts;
}
