import type { Client } from '../../../backend/src/testing/client.ts';
import type { Accounts } from './accounts.ts';
import { uploadTiny } from './photos.ts';

/** Groups, with posts, comments, likes and reports in every state. */
export async function fillGroups({ mia, ana, bo, cy, di, fay }: Accounts) {
  const running = await mia.ok('POST /groups', {
    name: 'Running',
    description: 'Any pace.',
    coverKey: await uploadTiny(mia),
  });
  const recipes = await mia.ok('POST /groups', { name: 'Recipes' });
  for (const member of [ana, bo, cy, di, fay]) {
    await member.ok(`POST /groups/${running.id}/join`);
  }
  const post = (author: Client, title: string, imageKeys: string[] = []) =>
    author.ok(`POST /groups/${running.id}/posts`, {
      title,
      description: 'It’s "5\\5" 🏃',
      imageKeys,
    });
  const report = (reporter: Client, targetType: string, { id }: { id: string }) =>
    reporter.ok('POST /reports', { targetType, targetId: id, reason: 'Advertising' });

  const edited = await post(bo, 'First run', [await uploadTiny(bo), await uploadTiny(bo)]);
  await bo.ok(`PATCH /posts/${edited.id}`, { title: 'First run ever' });
  for (const member of [ana, cy, fay]) {
    await member.ok(`PUT /posts/${edited.id}/like`);
  }
  const comment = (author: Client, text: string) =>
    author.ok(`POST /posts/${edited.id}/comments`, { text });
  await comment(ana, 'Well done!');
  await comment(fay, 'See you there');
  await report(bo, 'comment', await comment(di, 'Try my tea'));
  await cy.ok(`DELETE /comments/${(await comment(cy, 'Wrong post')).id}`);

  const hidden = await post(di, 'Miracle tea', [await uploadTiny(di)]);
  for (const member of [ana, bo, cy]) {
    await report(member, 'post', hidden);
  }
  const [kept, removed] = [await post(ana, 'New shoes'), await post(di, 'Miracle pills')];
  for (const [action, target] of Object.entries({ keep: kept, remove: removed })) {
    await mia.ok(`POST /reports/${(await report(cy, 'post', target)).id}/resolve`, { action });
  }
  const deleted = await post(ana, 'Second thoughts');
  await ana.ok(`DELETE /posts/${deleted.id}`);
  const ofDeletedAccount = await post(fay, 'Goodbye');

  const posts = { edited, hidden, kept, removed, deleted, ofDeletedAccount };
  return {
    groups: { running: running.id, recipes: recipes.id },
    posts: Object.fromEntries(Object.entries(posts).map(([name, { id }]) => [name, id])),
  };
}
