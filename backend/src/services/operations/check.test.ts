import { rename } from 'node:fs/promises';
import { serverPerTest } from '../../testing/testServer.ts';
import { photoPath } from '../media/files.ts';
import { findProblems } from './check.ts';

const server = serverPerTest();

test('the check names the missing file of an attached photo', async () => {
  const ana = await server.member();
  const avatarKey = await ana.upload();
  await ana.ok('PATCH /account', { avatarKey });
  const file = photoPath(server.context.folder, avatarKey, 'thumb');
  await rename(file, `${file}.away`);
  expect(await findProblems(server.context)).toEqual([`Missing photo file ${file}`]);
  await rename(`${file}.away`, file);
});
