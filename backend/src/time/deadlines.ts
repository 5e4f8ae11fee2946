/** The outcome of `work`, or `otherwise` if that takes longer. The work itself carries on. */
export function settledWithin<Result>(
  ms: number,
  work: Promise<Result>,
  otherwise: Result,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, ms, otherwise);
    void work.then(resolve, reject).then(() => clearTimeout(timer));
  });
}
