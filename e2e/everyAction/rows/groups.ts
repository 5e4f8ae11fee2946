import type { Page } from '@playwright/test';
import { button } from '../../support/fixtures.ts';
import { addPhotos, chooseFromMenu } from '../../support/steps.ts';
import { BUTTON, FORM, queued, type Action } from '../action.ts';
import { cooking, type World } from '../world.ts';

const firstLike = (page: Page) => page.getByRole('checkbox', { name: /like/ }).first();
const feedOf = ({ id }: { id: string }) => `groups/group/${id}`;
const feedByAna = async (world: World) => feedOf((await cooking(world, world.ana)).group);
const feedByBo = async (world: World) => feedOf((await cooking(world, world.bo)).group);

export const GROUP_ACTIONS: Action[] = [
  {
    name: 'Publish a group',
    route: 'createGroup',
    manner: FORM,
    arrange: async () => 'group-editor',
    prepare: page => addPhotos(page, 1),
    types: { Name: 'Running' },
    taps: ['Publish'],
    adds: ['Running is a group, with a photo'],
    shows: ['Hello, Ana'],
    hides: ['New group'],
  },
  {
    name: 'Edit a group',
    route: 'updateGroup',
    manner: FORM,
    arrange: feedByBo,
    prepare: page => button(page, 'Edit group').click(),
    types: { Description: 'Pots and pans' },
    taps: ['Save'],
    adds: ['Cooking is about: Pots and pans'],
    shows: ['Leave group', 'Pots and pans'],
    hides: ['Save'],
  },
  {
    name: 'Join a group',
    route: 'joinGroup',
    manner: BUTTON,
    arrange: ({ bo }) => bo.ok('POST /groups', { name: 'Cooking' }).then(feedOf),
    taps: ['Join group'],
    adds: ['Ana is a member of Cooking'],
    shows: ['Joined', '1 member'],
  },
  {
    name: 'Join a group to comment',
    route: 'joinGroup',
    manner: BUTTON,
    async arrange(world) {
      const { group, soup } = await cooking(world, world.bo);
      await world.ana.ok(`POST /groups/${group.id}/leave`);
      return `groups/post/${soup.id}`;
    },
    taps: ['Join the group to comment'],
    adds: ['Ana is a member of Cooking'],
    shows: [page => button(page, 'Send')],
  },
  {
    name: 'Leave a group',
    route: 'leaveGroup',
    manner: BUTTON,
    arrange: feedByBo,
    taps: ['Leave group'],
    removes: ['Ana is a member of Cooking'],
    shows: ['Join group', '1 member'],
  },
  {
    name: 'Publish a post',
    route: 'createPost',
    manner: queued('Queued'),
    arrange: feedByBo,
    async prepare(page) {
      await button(page, 'New post').click();
      await addPhotos(page, 1);
    },
    types: { Title: 'Salad', Description: 'Toss it' },
    taps: ['Publish'],
    adds: ['Ana posted Salad: Toss it, with a photo'],
    shows: [page => button(page, 'Options: Salad'), 'Stew'],
    hides: ['Discard'],
  },
  {
    name: 'Edit a post',
    route: 'updatePost',
    manner: FORM,
    arrange: feedByAna,
    prepare: page => chooseFromMenu(page, 'Options: Soup', 'Edit'),
    types: { Description: 'Blend it' },
    taps: ['Save'],
    adds: ['Ana posted Soup: Blend it'],
    removes: ['Ana posted Soup: Simmer it'],
    shows: ['Blend it', / · edited$/, 'Stew'],
  },
  {
    name: 'Delete a post',
    route: 'deletePost',
    manner: BUTTON,
    arrange: feedByAna,
    taps: ['Options: Soup', 'Delete', 'Delete'],
    removes: ['Ana posted Soup: Simmer it'],
    shows: ['Cooking', 'Stew'],
    hides: ['Soup'],
  },
  {
    name: 'Delete a post from its own screen',
    route: 'deletePost',
    manner: BUTTON,
    arrange: feedByAna,
    async prepare(page) {
      await button(page, /^Soup/).click();
      await button(page, 'Send').waitFor();
    },
    taps: ['Options: Soup', 'Delete', 'Delete'],
    removes: ['Ana posted Soup: Simmer it'],
    shows: [/^(Stew|Not available)$/],
    hides: ['Soup'],
  },
  {
    name: 'Like a post',
    route: 'likePost',
    manner: BUTTON,
    arrange: feedByBo,
    taps: [firstLike],
    adds: ['Ana likes Soup'],
    shows: ['1 like', '0 likes'],
  },
  {
    name: 'Take a like back',
    route: 'unlikePost',
    manner: BUTTON,
    async arrange(world) {
      const { group, soup, stew } = await cooking(world, world.bo);
      await Promise.all([soup, stew].map(({ id }) => world.ana.ok(`PUT /posts/${id}/like`)));
      return feedOf(group);
    },
    taps: [firstLike],
    removes: ['Ana likes Soup'],
    shows: ['0 likes', '1 like'],
  },
  {
    name: 'Comment on a post',
    route: 'createComment',
    manner: BUTTON,
    arrange: async world => `groups/post/${(await cooking(world, world.bo)).soup.id}`,
    types: { Comment: 'Tasty' },
    taps: ['Send'],
    adds: ['Ana commented on Soup: Tasty'],
    shows: ['1 comment', page => button(page, 'Options: Tasty')],
    hides: [page => page.getByRole('button', { name: 'Send', disabled: false })],
  },
  {
    name: 'Delete a comment',
    route: 'deleteComment',
    manner: BUTTON,
    async arrange(world) {
      const { soup } = await cooking(world, world.bo);
      for (const text of ['Tasty', 'Filling']) {
        await world.ana.ok(`POST /posts/${soup.id}/comments`, { text });
      }
      return `groups/post/${soup.id}`;
    },
    taps: ['Options: Tasty', 'Delete', 'Delete'],
    removes: ['Ana commented on Soup: Tasty'],
    shows: ['1 comment', 'Filling'],
    hides: ['Tasty'],
  },
];
