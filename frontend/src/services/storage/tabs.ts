// What the browser needs for several tabs on one storage. A phone runs one copy of the app.

export type SharedValue = 'signIn' | 'outbox';

const turns = new Map<string, Promise<unknown>>();

/** Runs `work` while no other work of that name runs. */
export function exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  const turn = (turns.get(name) ?? Promise.resolve()).then(work, work);
  turns.set(name, turn);
  return turn;
}

export function tellOtherTabs(_changed: SharedValue): void {}

export function onChangeInOtherTab(_changed: SharedValue, _listener: () => void): void {}

/** Request settings under which closing the page does not cancel it. */
export const OUTLIVING_THE_PAGE = {};
