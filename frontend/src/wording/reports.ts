import type { ReportTargetType } from '@wlc/domain';

interface ReportedKind {
  noun: string;
  /** The reasons that are offered to someone who reports one. */
  reasons: string[];
  /** What a moderator's Remove does to one. */
  removal: string;
}

const WRITING = {
  reasons: ['Spam', 'Unkind or abusive', 'Unsafe advice', 'Inappropriate photo'],
  removal: 'It is deleted for everyone, its author too.',
};

export const REPORTED_KINDS: Record<ReportTargetType, ReportedKind> = {
  post: { noun: 'post', ...WRITING },
  comment: { noun: 'comment', ...WRITING },
  message: { noun: 'message', ...WRITING },
  user: {
    noun: 'profile',
    reasons: ['Offensive name', 'Inappropriate photo', 'Poses as someone else', 'Spam'],
    removal:
      'It loses its name and avatar, and its owner is asked for a new name. The account stays.',
  },
  challenge: {
    noun: 'challenge',
    reasons: ['Unsafe advice', 'Unkind or abusive', 'Spam'],
    removal: 'Its words are replaced. Its participants, entries and points stay.',
  },
};
