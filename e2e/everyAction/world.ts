import { createChallenge, join, joinNew } from '../../backend/src/testing/challenges.ts';
import { openChat } from '../../backend/src/testing/chat.ts';
import type { Client } from '../../backend/src/testing/client.ts';
import type { TestServer } from '../../backend/src/testing/testServer.ts';

export const NEW_PASSWORD = 'something newer';

/** Ana holds the phone. She and Bo are moderators, so that either can publish what a row needs. */
export interface World {
  server: TestServer;
  ana: Client;
  bo: Client;
}

export async function newWorld(server: TestServer): Promise<World> {
  return { server, ana: await server.moderator('Ana'), bo: await server.moderator('Bo') };
}

/** Soup week, a private challenge that starts today. */
export function soupWeek(creator: Client, changes: object = {}) {
  return createChallenge(creator, {
    title: 'Soup week',
    description: '',
    visibility: 'private',
    startDate: '2027-01-10',
    ...changes,
  });
}

/** Ana's Soup week, which Cy and then Di have joined. */
export async function soupWeekWithGuests({ server, ana }: World) {
  const challenge = await soupWeek(ana);
  const guests = [await joinNew(server, challenge, 'Cy'), await joinNew(server, challenge, 'Di')];
  return { challenge, guests };
}

/** The path of Soup week's chat, in which `sender` has said Morning and Evening. */
export async function chatOfTwoMessages({ server, ana, bo }: World, sender: Client) {
  const { id } = await join(ana, await soupWeek(bo));
  const chat = await openChat(server.url, sender, id);
  await chat.say('Morning');
  await chat.say('Evening');
  chat.socket.close();
  return `chat/${id}`;
}

/** The group Cooking, with Ana and Bo in it. Its feed has Soup, and Stew below it. */
export async function cooking({ ana, bo }: World, author: Client) {
  const group = await bo.ok('POST /groups', { name: 'Cooking' });
  await Promise.all([ana, bo].map(member => member.ok(`POST /groups/${group.id}/join`)));
  const post = (title: string) =>
    author.ok(`POST /groups/${group.id}/posts`, { title, description: 'Simmer it' });
  return { group, stew: await post('Stew'), soup: await post('Soup') };
}
