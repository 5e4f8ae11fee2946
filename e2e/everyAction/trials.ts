import { expect } from '../support/fixtures.ts';
import { SAFE_TO_RETRY, type Action, type Outage, type Setback } from './action.ts';
import { A_WHILE_MS, type Attempt } from './attempt.ts';
import { OFTEN } from './device.ts';
import { REFUSAL, type Network } from './network.ts';

/** The page's time between the taps of a slow double tap, in the steps that let it redraw. */
const BETWEEN_TAPS_MS = [100, 100, 100];

function confirmationAfter(setback: Setback, { manner, confirmation }: Action) {
  return manner.quietAfter?.includes(setback) ? undefined : confirmation;
}

async function untilStruck(network: Network) {
  await expect
    .poll(() => network.strikes, { ...OFTEN, message: "requests on the row's route" })
    .toBeGreaterThan(0);
}

/**
 * The second tap is made at both of its worst moments: while the request is on its way, and once
 * the answer has put something else under the finger.
 */
async function doubleTap(attempt: Attempt, network: Network) {
  const { action, device } = attempt;
  const { mouse, clock } = device.page;
  const control = await attempt.reach();
  await control.hover();
  const { x, y, width, height } = (await control.boundingBox())!;
  // A locator's click would wait for the double-tap shield to go.
  const tap = () => mouse.click(x + width / 2, y + height / 2);

  network.inject('hold');
  await device.withClockStopped(async () => {
    await tap();
    await tap();
    if (!action.undoMs && !action.needsNoAnswer) {
      await untilStruck(network);
      await attempt.expectUnconfirmed();
    }
    network.mend();
    for (const ms of BETWEEN_TAPS_MS) {
      await device.untilIdle();
      await clock.runFor(ms);
    }
    await tap();
  });
  await attempt.letUndoPass();
  await attempt.expectDone(action.confirmation);
  await attempt.expectStored(action.repeatable ? 3 : 1);
}

async function refusal(attempt: Attempt, network: Network) {
  const { action } = attempt;
  network.inject('refuse');
  await attempt.act();
  await untilStruck(network);
  if (!action.needsNoAnswer) {
    await attempt.expectUnconfirmed(new RegExp(REFUSAL.message));
    await attempt.expectStored(0);
    network.mend();
    await attempt.actAgain(action.tapsAfterRefusal);
  }
  await attempt.expectDone(confirmationAfter('a refusal', action));
  await attempt.expectStored(action.needsNoAnswer ? 0 : 1);
}

/** Takes the action as far as the app goes by itself once the reply is lost. */
async function actUnanswered(attempt: Attempt, network: Network) {
  await attempt.act();
  await untilStruck(network);
  await attempt.device.untilIdle();
  await attempt.device.skip(A_WHILE_MS);
}

/** The network returns, and the person or the app ends the job. */
async function recoverFrom(outage: Outage, attempt: Attempt, network: Network) {
  const { action, device } = attempt;
  await device.untilIdle();
  network.mend();
  await device.setOnline(true);
  if (action.manner.retriedAfter.includes(outage)) {
    await device.untilIdle();
    await attempt.actAgain();
  }
  await attempt.expectDone(confirmationAfter(outage, action));
}

async function oneLostReply(attempt: Attempt, network: Network) {
  const { manner, confirmation } = attempt.action;
  network.inject('lose one reply');
  await actUnanswered(attempt, network);
  if (manner.retriedAfter.includes('one lost reply')) {
    await attempt.expectUnconfirmed(manner.unanswered);
    await attempt.actAgain();
  }
  await attempt.expectDone(confirmation);
  await attempt.expectStored(1);
}

async function lostReplies(attempt: Attempt, network: Network) {
  const { manner, leadsUp, needsNoAnswer } = attempt.action;
  network.inject('lose replies');
  await actUnanswered(attempt, network);
  if (!needsNoAnswer) {
    await attempt.expectUnconfirmed(manner.unanswered);
  }
  // Whoever is told that it is safe to try again may do so before the network is back.
  if (!needsNoAnswer && manner.unanswered === SAFE_TO_RETRY) {
    await attempt.actAgain();
    await attempt.expectUnconfirmed(manner.unanswered);
  }
  await attempt.expectStored(leadsUp ? 0 : 1);
  await recoverFrom('lost replies', attempt, network);
  await attempt.expectStored(1);
}

async function noNetwork(attempt: Attempt, network: Network) {
  const { manner, needsNoAnswer } = attempt.action;
  await attempt.device.setOnline(false);
  network.cutSockets();
  await attempt.act();
  await (needsNoAnswer ? attempt.expectDone() : attempt.expectUnconfirmed(manner.unsent));
  await attempt.expectStored(0);
  await recoverFrom('no network', attempt, network);
  await attempt.expectStored(needsNoAnswer ? 0 : 1);
}

/** What every action is taken through. */
export const TRIALS = {
  'a double tap': doubleTap,
  'one lost reply': oneLostReply,
  'lost replies until the network returns': lostReplies,
  'a refusal': refusal,
  'no network, and its return': noNetwork,
};
