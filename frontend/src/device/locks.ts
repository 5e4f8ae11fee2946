const turns = new Map<string, Promise<unknown>>();

/** Runs `work` while no other work of that name runs. In a browser, that holds across tabs. */
export function exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  const turn = (turns.get(name) ?? Promise.resolve()).then(work, work);
  turns.set(name, turn);
  return turn;
}
