const PILE = /[\p{M}\uFF9E\uFF9F]+/gu;

export interface TextWork {
  /** Each text that was normalised, or had its case changed, or was split into characters. */
  rewritten: string[];
  /** Each text that a regular expression began to read. */
  searched: string[];
  /** The most marks in a row that were normalised, which costs their square. */
  longestPile: number;
}

/** What this process does to text while `act` runs. The test server runs in it too. */
export async function measureTextWork<Result>(
  act: () => Promise<Result>,
): Promise<TextWork & { result: Result }> {
  const [normalised, rewritten, searched]: [string[], string[], string[]] = [[], [], []];
  const undo: (() => void)[] = [];

  // jest.spyOn would keep each call's result too, and uses these methods itself.
  function watch<Self>(
    prototype: Self,
    name: PropertyKey,
    note: (self: Self, arg: unknown) => void,
  ) {
    const methods = prototype as Record<PropertyKey, (...args: unknown[]) => unknown>;
    const original = methods[name]!;
    methods[name] = function (this: Self, ...args: unknown[]) {
      note(this, args[0]);
      return original.apply(this, args);
    };
    undo.push(() => (methods[name] = original));
  }
  watch(String.prototype, 'normalize', text => normalised.push(String(text)));
  for (const name of ['toLowerCase', 'toUpperCase', 'localeCompare', Symbol.iterator]) {
    watch(String.prototype, name, text => rewritten.push(String(text)));
  }
  // Every use of a regular expression goes through `exec`, once for each match or place tried.
  watch(RegExp.prototype, 'exec', ({ lastIndex }, text) => {
    if (lastIndex === 0) {
      searched.push(String(text));
    }
  });

  const result = await act().finally(() => undo.forEach(step => step()));
  const piles = normalised.flatMap(text => text.match(PILE) ?? []);
  return {
    result,
    rewritten: [...normalised, ...rewritten],
    searched,
    longestPile: piles.reduce((longest, pile) => Math.max(longest, pile.length), 0),
  };
}
