import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { decide, join, log, times } from '../../backend/src/testing/challenges.ts';
import { makePhoto } from '../../backend/src/testing/photos.ts';
import { Installation, ROOT, runningChallenge, scratchFolder, signUp } from './installation.ts';

// Without the variables of the `npm run` that started this test, as in an operator's shell.
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^npm_|^NODE_ENV$/.test(name)),
  ),
  JOBS: 'max',
};
const npm = (cwd: string, ...args: string[]) => promisify(execFile)('npm', args, { cwd, env });

async function tarball() {
  const folder = scratchFolder();
  await npm(ROOT, 'pack', '--ignore-scripts', '--pack-destination', folder);
  return path.join(folder, readdirSync(folder)[0]!);
}

test.each([
  ['npm pack', tarball],
  ['a git URL', async () => `git+file://${ROOT}`],
])(
  'installed from %s, wlc runs the challenge loop from an empty folder',
  async (_name, source) => {
    const project = scratchFolder();
    writeFileSync(path.join(project, 'package.json'), '{}');
    await npm(project, 'install', await source());
    const site = await new Installation(
      { DATA_DIR: '', BEHIND_PROXY: '' },
      path.join(project, 'node_modules/.bin/wlc'),
    ).serve();

    const [ana, bo] = await times(2, () => signUp(site));
    const script = /src="([^"]+)"/.exec((await ana!.send('GET /app/')).text)![1];
    expect(await ana!.outcome(`GET ${script}`)).toBe('200');
    const challenge = await runningChallenge(ana!);
    await join(bo!, challenge);
    // A large progressive photo is decoded by a second program, which the package must hold too.
    const photo = sharp(await makePhoto(1, 2400, 1600)).jpeg({ progressive: true });
    const photoKey = await bo!.upload(await photo.toBuffer());
    await decide(ana!, await log(bo!, challenge, 'Meal', { photoKey }));
    expect((await bo!.ok(`GET /challenges/${challenge.id}/leaderboard`)).me).toMatchObject({
      rank: 1,
      score: 10,
    });
    expect((await site.wlc('check')).code).toBe(0);
  },
  1_500_000,
);
