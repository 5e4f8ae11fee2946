import { isDeepStrictEqual } from 'node:util';
import type { Client } from '../client.ts';
import { apply, describeEntry, type Action } from './rules.ts';
import type { View } from './views.ts';
import { challengeOf, slotOf, type World } from './world.ts';

const STEPS_SHOWN = 5;

function requestFor(world: World, action: Action): [route: string, body?: object] {
  const challenge = 'challengeId' in action && challengeOf(world, action.challengeId);
  const path = challenge && `/challenges/${challenge.id}`;
  switch (action.kind) {
    case 'log': {
      const { id, activity, tappedAt, forYesterday, resubmitOf, photoKey } = action;
      const loggedAt = new Date(tappedAt).toISOString();
      const body = { id, activityId: activity.id, loggedAt, forYesterday, resubmitOf, photoKey };
      return ['POST /entries', body];
    }
    case 'decide':
      return ['POST /reviews', { decisions: action.decisions }];
    case 'withdraw':
      return [`DELETE /entries/${action.id}`];
    case 'erasePhoto':
      return [`DELETE /entries/${action.id}/photo`];
    case 'join':
      return challenge && challenge.inviteCode
        ? ['POST /challenges/join', { code: challenge.inviteCode }]
        : [`POST ${path}/join`];
    case 'leave':
      return [`POST ${path}/leave`];
    case 'askModerator':
      return [`POST ${path}/ask-moderator`];
    case 'remove':
      return [`DELETE ${path}/participants/${action.userId}`];
    case 'readmit':
      return [`POST ${path}/participants/${action.userId}/readmit`];
  }
}

/** The server's answer, in the words of `apply`. */
async function send(client: Client, world: World, action: Action): Promise<string> {
  const { ok, status, body } = await client.send(...requestFor(world, action));
  if (!ok) {
    return `${status} ${body.code}`;
  }
  if (action.kind === 'log') {
    return `${status} ${body.deleted ? 'deleted' : describeEntry({ ...body, day: body.dayDate })}`;
  }
  return body.results?.map(({ outcome }: { outcome: string }) => outcome).join(' ') ?? `${status}`;
}

function ordersOf(indexes: number[]): number[][] {
  return indexes.length === 0
    ? [[]]
    : indexes.flatMap(first =>
        ordersOf(indexes.filter(index => index !== first)).map(rest => [first, ...rest]),
      );
}

function copyOf(world: World): World {
  return {
    ...world,
    seats: world.seats.map(seat => ({ ...seat })),
    entries: world.entries.map(entry => ({ ...entry, decisions: [...entry.decisions] })),
    withdrawn: [...world.withdrawn],
    erasedPhotos: [...world.erasedPhotos],
  };
}

/** The same for worlds that differ only in orders that no rule depends on. */
function fingerprintOf({ seats, entries, withdrawn }: World) {
  const bySlot = entries.toSorted((a, b) => slotOf(a).localeCompare(slotOf(b)));
  return JSON.stringify([bySlot, [...seats, ...withdrawn].map(one => JSON.stringify(one)).sort()]);
}

/**
 * Holds the server to the model. Requests that are sent together must be answered as if they had
 * come in some order, so it keeps each world that an order explains, until a view rules it out.
 */
export class Referee {
  private worlds: World[];
  private clients: Map<string, Client>;
  private steps: string[] = [];

  constructor(world: World, clients: Client[]) {
    this.worlds = [world];
    this.clients = new Map(clients.map(client => [client.id, client]));
  }

  get world() {
    return this.worlds[0]!;
  }

  get isUnsure() {
    return this.worlds.length > 1;
  }

  clientOf(userId: string) {
    return this.clients.get(userId)!;
  }

  setClock(now: number) {
    this.worlds.forEach(world => (world.now = now));
  }

  /** Sends the actions all at once, and resolves to their answers. */
  async play(actions: Action[]) {
    for (const { by } of actions) {
      await this.clientOf(by).freshToken();
    }
    const answers = await Promise.all(
      actions.map(action => send(this.clientOf(action.by), this.world, action)),
    );
    this.steps.push(JSON.stringify({ at: new Date(this.world.now), actions, answers }));
    const explained = this.worlds.flatMap(before =>
      ordersOf([...actions.keys()]).flatMap(order => {
        const world = copyOf(before);
        return order.every(at => apply(world, actions[at]!).includes(answers[at]!)) ? [world] : [];
      }),
    );
    if (explained.length === 0) {
      const expected = actions.map(action => apply(this.world, action).join(' or '));
      throw this.failure(
        `No order explains the answers. In the order sent: ${expected.join('; ')}`,
      );
    }
    this.worlds =
      explained.length === 1
        ? explained
        : [...new Map(explained.map(world => [fingerprintOf(world), world])).values()];
    return answers;
  }

  async check(views: View[]) {
    for (const view of views) {
      // Through JSON, because Node's comparison tells Jest's objects from those of a reply.
      const shown = JSON.parse(JSON.stringify(await view.read(this.clientOf(view.reader))));
      const agreeing = this.worlds.filter(world => isDeepStrictEqual(view.recount(world), shown));
      try {
        expect(shown).toEqual(view.recount(agreeing[0] ?? this.world));
      } catch (error) {
        throw this.failure(`${view.name}, read by ${view.reader}: ${(error as Error).message}`);
      }
      this.worlds = agreeing;
    }
  }

  private failure(message: string) {
    return new Error([message, 'The last steps:', ...this.steps.slice(-STEPS_SHOWN)].join('\n'));
  }
}
