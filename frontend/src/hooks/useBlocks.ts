import type { Person } from '@wlc/domain';
import { setBlocked } from '../services/blocks.ts';
import { nameOf } from '../wording/people.ts';
import { perform } from './useAction.ts';
import { usePages, type Paged } from './useQueries.ts';

export function useBlockedPeople(): Paged<Person> {
  return usePages('listBlocks');
}

export function block(person: Person): Promise<boolean> {
  return perform(() => setBlocked(person.id, true), {
    question: {
      title: `Block ${nameOf(person)}?`,
      message: 'You will no longer see their posts, comments or messages. They are not told.',
      icon: 'account-cancel-outline',
      confirm: 'Block',
      destructive: true,
    },
    done: 'Blocked.',
  });
}

/** `run` is `useAction`'s `perform`, for a button that shows that it is busy. */
export function unblock({ id }: Person, run = perform): Promise<boolean> {
  return run(() => setBlocked(id, false), { done: 'Unblocked.' });
}
