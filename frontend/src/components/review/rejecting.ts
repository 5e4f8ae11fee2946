import type { ReviewItem } from '@wlc/domain';
import { askForReason } from '../../store/overlays.ts';
import { nameOf } from '../../wording/people.ts';

const PHOTO_REASONS = [
  'The photo is unclear',
  'It does not show the activity',
  'This photo was used before',
  'Not from that day',
];
export const NO_PHOTO_REASONS = [
  'Logged too long afterwards',
  'This was not done',
  'Not from that day',
];

/** Taking an approval back needs a reason, since the member loses points that they had. */
export function askToReject(item: ReviewItem, submit: (reason: string) => void): void {
  const { member, status, answerable, photoKey } = item;
  const isSecondLook = status === 'approved';
  const what = `${nameOf(member)}'s ${photoKey === null ? 'entry' : 'proof'}`;
  askForReason({
    title: isSecondLook ? `Reject ${what} after all?` : `Reject ${what}?`,
    warning: answerable
      ? undefined
      : 'They can no longer resubmit for this day, so a rejection costs them its points.',
    presets: photoKey === null ? NO_PHOTO_REASONS : PHOTO_REASONS,
    confirm: 'Reject',
    isRequired: isSecondLook,
    submit,
  });
}
