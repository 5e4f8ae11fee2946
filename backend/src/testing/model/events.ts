import type { Action } from './rules.ts';
import { badgesOf, challengeOf, personOf, seatOf, type World } from './world.ts';

/** What happened in a step with one action, in words that a test can look for. */
export function eventsOf(before: World, after: World, action: Action, answer: string): string[] {
  const { kind } = action;
  switch (kind) {
    case 'log': {
      const { proofRequired, frequency } = action.activity;
      const outcome = answer.replace(/ \d{4}-\d\d-\d\d/, '');
      return answer.startsWith('201')
        ? [`log ${proofRequired ? 'proof' : 'no proof'}: ${outcome}`, `log ${frequency}`]
        : [`log: ${outcome}`];
    }
    case 'decide':
      return answer.split(' ').flatMap((outcome, index) => {
        const { from, status, entryId } = action.decisions[index]!;
        const entry = after.entries.find(({ id }) => id === entryId);
        const isAsked =
          entry?.moderatorAsked &&
          after.challenges.every(
            ({ id, creatorId }) => id !== entry.activity.challengeId || creatorId !== action.by,
          );
        return outcome === 'applied'
          ? [`${from} to ${status}`, ...(isAsked ? ['decided by a moderator who was asked'] : [])]
          : [`${from === 'pending' ? 'decision' : 'second look'}: ${outcome}`];
      });
    case 'withdraw':
    case 'erasePhoto': {
      const status = before.entries.find(({ id }) => id === action.id)?.status ?? 'none';
      return [`${kind} ${status}: ${answer}`];
    }
    case 'askModerator': {
      const { isModerator } = personOf(after, challengeOf(after, action.challengeId).creatorId!);
      return [`${kind}${isModerator ? " in a moderator's challenge" : ''}: ${answer}`];
    }
    default: {
      const userId = 'userId' in action ? action.userId : action.by;
      const [from, to] = [before, after].map(
        world => seatOf(world, userId, action.challengeId)?.state ?? 'none',
      );
      return [from === to ? `${kind}: ${answer}` : `${kind}: ${from} to ${to}`];
    }
  }
}

/** `lost` remembers who has lost which badge, to tell its return from its first award. */
export function badgeEventsOf(before: World, after: World, action: Action, lost: Set<string>) {
  return after.people.flatMap(({ id }) => {
    const [had, has] = [badgesOf(before, id), badgesOf(after, id)];
    const gone = had.filter(code => !has.includes(code));
    gone.forEach(code => lost.add(`${id} ${code}`));
    return [
      ...gone.map(code => `${code} goes with ${action.kind}`),
      ...has
        .filter(code => !had.includes(code))
        .map(code => `${code} ${lost.has(`${id} ${code}`) ? 'returns' : 'is earned'}`),
    ];
  });
}
