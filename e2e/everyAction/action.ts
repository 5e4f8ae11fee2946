import type { Locator, Page } from '@playwright/test';
import type { Route } from './network.ts';
import type { World } from './world.ts';

export type Words = string | RegExp;
/** Words stand for a button among `taps`, and for any text elsewhere. */
export type Target = Words | ((page: Page) => Locator);
export type Outage = 'one lost reply' | 'lost replies' | 'no network';
export type Setback = Outage | 'a refusal';

/** How a kind of action gets through an outage. */
export interface Manner {
  /** What the screen says when the request could not leave. */
  unsent: Words;
  /** What it says when the request left and no answer came. */
  unanswered: Words;
  /** The outages after which the person tries again. After the others, the app ends the job. */
  retriedAfter: Outage[];
  /** An announcement that is true at any stage. */
  progress?: Words;
  /** The setbacks after which the screen shows the result, but no toast confirms it. */
  quietAfter?: Setback[];
}

/** One row of the table: something that a person does, and all that it should change. */
export interface Action {
  name: string;
  /** The request that meets the faults. */
  route: Route;
  manner: Manner;
  /** Fills the server, and gives the path at which Ana opens the app. Null opens Welcome. */
  arrange(world: World): Promise<string | null>;
  /** Steps that come before the typing, and that a second try does not repeat. */
  prepare?(page: Page, world: World): Promise<unknown>;
  /** By the field's label. */
  types?: Record<string, string>;
  /** The last one makes the change. All but the first are in a sheet. */
  taps: Target[];
  /** The taps that follow a refusal, where they are neither Retry nor the same again. */
  tapsAfterRefusal?: Target[];

  /** The sentences of `factsOn` that the server gains and loses. No other may change. */
  adds?: Words[];
  removes?: Words[];
  /** The screen says that it is done when it has all of `shows` and none of `hides`. */
  shows: Target[] | ((added: string[]) => Target[]);
  hides?: Target[];
  /** The toast on success. */
  confirmation?: Words;

  /** The time that passes between the typing and the taps. */
  dawdlesMs?: number;
  /** The app holds the request back for this long, for Undo. */
  undoMs?: number;
  /** Quick taps are each meant. */
  repeatable?: true;
  /** `route` only leads up to the change, which is not made while its replies are lost. */
  leadsUp?: true;
  /** It is in use on the device before the server has it, so only words tell the two apart. */
  appliesAtOnce?: true;
  /** It is done on the device whatever the server says, and the server is told only once. */
  needsNoAnswer?: true;
}

export const SAFE_TO_RETRY = /^No connection, so it is not known whether this went through/;

export const BUTTON: Manner = {
  unsent: 'No connection',
  unanswered: SAFE_TO_RETRY,
  retriedAfter: ['no network'],
  quietAfter: ['lost replies'],
};

export const FORM: Manner = {
  unsent: 'No connection',
  unanswered: SAFE_TO_RETRY,
  retriedAfter: ['no network', 'lost replies'],
};

/** A form whose request is of no use without its reply, so that losing it is a plain failure. */
export const FORM_NEEDING_REPLY: Manner = {
  unsent: 'No connection',
  unanswered: 'No connection',
  retriedAfter: ['no network', 'lost replies', 'one lost reply'],
};

export function queued(words: Words): Manner {
  return { unsent: words, unanswered: words, retriedAfter: [] };
}
