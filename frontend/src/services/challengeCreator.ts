import { changedFields, Refusal, type Challenge, type ChallengeInput } from '@wlc/domain';
import { call } from './api/call.ts';
import { cacheChallenge } from './cache/challengeCopies.ts';
import { challengeValuesOf, deleteChallenge, editedChallenge } from './challengeEditing.ts';
import { isForbiddenOrNotFound, isRefusal } from './failures.ts';
import { RecordCreator } from './recordCreator.ts';

/** A challenge cannot be edited once it has started, so one that nobody has used is replaced. */
async function deleteIfUnused({ id, title, me }: Challenge): Promise<void> {
  const inUse = new Refusal(
    'has_participants',
    `Your first save arrived as “${title}”. It has started and is in use, so it stays as it is.`,
  );
  if (me?.marks.length) {
    throw inUse;
  }
  await deleteChallenge(id).catch((error: unknown) => {
    throw isRefusal(error, 'has_participants') ? inUse : error;
  });
}

async function findChallenge(id: string): Promise<Challenge | undefined> {
  try {
    return await cacheChallenge(await call('getChallenge', { params: { id } }));
  } catch (error) {
    if (!isForbiddenOrNotFound(error)) {
      throw error;
    }
    return undefined;
  }
}

function hasSeatAsAsked(
  { visibility, me }: Challenge,
  { takePart = true }: ChallengeInput,
): boolean {
  return visibility === 'public' || (me?.state === 'active') === takePart;
}

/** Takes the creator's seat in their private challenge, or gives it up. */
async function switchSeat({ id, me, inviteCode }: Challenge): Promise<void> {
  await (me?.state === 'active'
    ? call('leaveChallenge', { params: { id } })
    : call('joinByCode', { body: { code: inviteCode ?? '' } }));
  await findChallenge(id);
}

/** Saves one form's new challenge, however many tries that takes. */
export class ChallengeCreator {
  private tries = new RecordCreator<ChallengeInput>();
  private readonly renewId: () => string;
  /** The id of a draft from an earlier visit, until it is known whether that visit saved it. */
  private restoredId: string | undefined;

  /** `renewId` gives the form a new id, for when its own belongs to another challenge. */
  constructor(renewId: () => string, restoredId?: string) {
    this.renewId = renewId;
    this.restoredId = restoredId;
  }

  async save(input: ChallengeInput): Promise<void> {
    await this.refuseIfSavedAsAnother(input);
    // A seat is no field of the challenge, so no edit corrects it.
    const { takePart, ...fields } = input;
    const stored = await this.tries.create(fields, () => call('createChallenge', { body: input }));
    if ('deleted' in stored || !(await this.correct(await cacheChallenge(stored), fields))) {
      this.tries = new RecordCreator();
      await this.save({ ...input, id: this.renewId() });
    } else if (this.tries.hasUnansweredTry && !hasSeatAsAsked(stored, input)) {
      await switchSeat(stored);
    }
  }

  /** A restored draft may have been typed over with quite another challenge, so it corrects none. */
  private async refuseIfSavedAsAnother(input: ChallengeInput): Promise<void> {
    const saved = this.restoredId && (await findChallenge(this.restoredId));
    this.restoredId = undefined;
    if (
      saved &&
      (changedFields(challengeValuesOf(saved), input).length > 0 || !hasSeatAsAsked(saved, input))
    ) {
      this.renewId();
      throw new Refusal(
        'id_taken',
        `This draft was already saved as “${saved.title}”, which stays as it is. Save again to make a second challenge.`,
      );
    }
  }

  /** False when the stored challenge was deleted to make way for another. */
  private async correct(stored: Challenge, input: ChallengeInput): Promise<boolean> {
    try {
      await this.tries.correct(input, editedChallenge(stored.id));
      return true;
    } catch (error) {
      if (!isRefusal(error, 'challenge_started')) {
        throw error;
      }
      await deleteIfUnused(stored);
      return false;
    }
  }
}
