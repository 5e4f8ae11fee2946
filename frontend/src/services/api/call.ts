import { endpoints, Refusal, type EndpointName } from '@wlc/domain';
import { isEqual } from 'es-toolkit/predicate';
import { currentSignIn } from '../../store/auth.ts';
import { useConnection } from '../../store/connection.ts';
import { asUnsavedWork } from '../../store/unsavedWork.ts';
import { isRefusal, isTemporary, Unconfirmed, Unreachable } from '../failures.ts';
import { newId } from '../ids.ts';
import { ON_LOST_REPLY, type ChangeName, type LostReplyRule } from './lostReplies.ts';
import { requestOnce, type Arguments, type CallOptions, type Reply } from './request.ts';

export type { Arguments, Reply };

/** The tries at one change that got no answer, oldest first. Any of them may have arrived. */
interface Unanswered<Name extends EndpointName> {
  requestId: string;
  tries: Arguments<Name>[];
}

/** By user, route and record. */
const unanswered = new Map<string, unknown>();

/** For a change of user. The tries hold passwords, and nobody else may build on them. */
export function forgetUnansweredTries(): void {
  unanswered.clear();
}

/** Throws `Unreachable` unless the server answers, in whatever way. */
async function requireAnswer(): Promise<void> {
  await requestOnce('getHealth').catch((error: unknown) => {
    if (error instanceof Unreachable) {
      throw error;
    }
  });
}

async function sendChange<Name extends EndpointName>(
  name: Name,
  args: Arguments<Name>,
  options: CallOptions,
  rule: Exclude<LostReplyRule<Name>, 'leave'>,
): Promise<Reply<Name>> {
  const userId = options.userId ?? currentSignIn()?.user.id ?? '';
  const recovery = rule === 'repeat' ? undefined : rule;
  const subject = JSON.stringify([userId, name, args.params, recovery?.key?.(args)]);
  const { requestId = newId(), tries: earlier = [] } =
    (unanswered.get(subject) as Unanswered<Name> | undefined) ?? {};
  const wanted = recovery?.key ? { ...args, body: Object.assign({ requestId }, args.body) } : args;
  const tries = [...earlier.filter(sent => !isEqual(sent, wanted)), wanted];
  // A weak signal can carry a request and lose its reply. "No connection" must mean that none left.
  if (earlier.length === 0 && useConnection.getState().status === 'offline') {
    await requireAnswer();
  }

  // Even a first try can be a repeat: browsers and phones resend by themselves on a dead connection.
  async function recoverFrom(refusal: unknown): Promise<Reply<Name>> {
    if (
      recovery &&
      isRefusal(refusal, recovery.code) &&
      (!recovery.key || refusal.fields?.requestId)
    ) {
      for (const sent of tries) {
        try {
          return await recovery.recover({ sent, wanted, userId });
        } catch (error) {
          if (!(error instanceof Refusal) || error.status >= 500) {
            throw error;
          }
        }
      }
    }
    throw refusal;
  }
  const attempt = (): Promise<Reply<Name>> => requestOnce(name, wanted, options).catch(recoverFrom);

  const reply = await attempt().catch((error: unknown) => {
    if (!(error instanceof Unreachable)) {
      throw error;
    }
    unanswered.set(subject, { requestId, tries });
    return attempt().catch((again: unknown) => {
      throw isTemporary(again) ? new Unconfirmed() : again;
    });
  });
  unanswered.delete(subject);
  return reply;
}

/**
 * Calls a route by its name in `endpoints`. Throws `Refusal`, `Unreachable` or `UnreadableReply`.
 * When a change gets no answer, it first finds out whether the server made it.
 */
export function call<Name extends EndpointName>(
  name: Name,
  args: Arguments<Name> = {},
  options: CallOptions = {},
): Promise<Reply<Name>> {
  if (endpoints[name].method === 'get') {
    return requestOnce(name, args, options);
  }
  const rule = ON_LOST_REPLY[name as ChangeName] as LostReplyRule<Name>;
  return asUnsavedWork(
    rule === 'leave' ? requestOnce(name, args, options) : sendChange(name, args, options, rule),
  );
}
