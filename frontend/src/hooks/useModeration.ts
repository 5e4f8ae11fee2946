import type { Person, PublicProfile, SuspendedPerson } from '@wlc/domain';
import { call } from '../services/api/call.ts';
import {
  cancelFetches,
  editCached,
  refresh,
  removeFromList,
} from '../services/cache/queryClient.ts';
import { serverNow } from '../services/serverClock.ts';
import { askForReason, showToast, type Question } from '../store/overlays.ts';
import { nameOf } from '../wording/people.ts';
import { perform } from './useAction.ts';
import { usePages, type Paged } from './useQueries.ts';

export function useSuspensions(): Paged<SuspendedPerson> {
  return usePages('listSuspensions');
}

async function editMember(id: string, changes: Partial<PublicProfile>): Promise<void> {
  await cancelFetches('getUser', 'listSuspensions');
  editCached('getUser', member => ({ ...member, ...changes }), { params: { id } });
  refresh('getUser', 'listUserPosts', 'listSuspensions');
}

export function suspend(person: Person): void {
  const { id } = person;
  askForReason({
    title: `Suspend ${nameOf(person)}?`,
    warning:
      'They are signed out, and read this reason when they try to sign in. Their open reports stop counting.',
    presets: ['Bullying', 'False reports', 'Spam', 'Unsafe advice'],
    isRequired: true,
    confirm: 'Suspend',
    async submit(reason) {
      await call('suspendUser', { params: { id }, body: { reason } });
      const suspendedAt = new Date(serverNow()).toISOString();
      await editMember(id, { suspension: { reason, suspendedAt } });
      showToast('Suspended.');
    },
  });
}

/** `run` is `useAction`'s `perform`, for a button that shows that it is busy. */
export function liftSuspension(person: Person, run = perform): Promise<boolean> {
  const { id } = person;
  async function lift(): Promise<void> {
    await call('liftSuspension', { params: { id } });
    await editMember(id, { suspension: null });
    removeFromList('listSuspensions', suspended => suspended.id === id);
  }
  return run(lift, {
    question: {
      title: `Lift the suspension of ${nameOf(person)}?`,
      message: 'They can sign in again, and their reports that are still open count again.',
      icon: 'account-check-outline',
      confirm: 'Lift',
    },
    done: 'Suspension lifted.',
  });
}

function clearingQuestion(what: string, message: string): Question {
  return {
    title: `Clear this ${what}?`,
    message,
    icon: 'eraser',
    confirm: 'Clear',
    destructive: true,
  };
}

export function clearName({ id }: Person): Promise<boolean> {
  return perform(
    () => call('clearName', { params: { id } }).then(() => editMember(id, { displayName: null })),
    {
      question: clearingQuestion('name', 'They are told, and asked to choose another.'),
      done: 'Name cleared.',
    },
  );
}

export function clearAvatar({ id }: Person): Promise<boolean> {
  return perform(
    () => call('clearAvatar', { params: { id } }).then(() => editMember(id, { avatarUrl: null })),
    {
      question: clearingQuestion('avatar', 'The photo is taken off their profile for everyone.'),
      done: 'Avatar cleared.',
    },
  );
}
