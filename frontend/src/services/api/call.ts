import { endpoints, Refusal, type EndpointName } from '@wlc/domain';
import { currentSignIn } from '../../store/auth.ts';
import { useConnection } from '../../store/connection.ts';
import { asUnsavedWork } from '../../store/unsavedWork.ts';
import { isRefusal, isTemporary, Unconfirmed, Unreachable } from '../failures.ts';
import { ON_LOST_REPLY, type ChangeName, type LostReplyRule } from './lostReplies.ts';
import { requestOnce, type Arguments, type CallOptions, type Reply } from './request.ts';

export type { Arguments, Reply };

/** By user, route and record: the last change that may have arrived without our knowing. */
const unconfirmed = new Map<string, unknown>();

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
  wanted: Arguments<Name>,
  options: CallOptions,
  rule: Exclude<LostReplyRule<Name>, 'leave'>,
): Promise<Reply<Name>> {
  const userId = currentSignIn()?.user.id ?? '';
  const subject = JSON.stringify([userId, name, wanted.params]);
  const earlier = unconfirmed.get(subject) as Arguments<Name> | undefined;
  // A weak signal can carry a request and lose its reply. "No connection" must mean that none left.
  if (!earlier && useConnection.getState().status === 'offline') {
    await requireAnswer();
  }

  // Even a first try can be a repeat: browsers and phones resend by themselves on a dead connection.
  async function recoverFrom(refusal: unknown): Promise<Reply<Name>> {
    if (rule !== 'repeat' && isRefusal(refusal, rule.code)) {
      for (const sent of earlier ? [earlier, wanted] : [wanted]) {
        try {
          return await rule.recover({ sent, wanted, userId });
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
    unconfirmed.set(subject, earlier ?? wanted);
    return attempt().catch((again: unknown) => {
      throw isTemporary(again) ? new Unconfirmed() : again;
    });
  });
  unconfirmed.delete(subject);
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
