export async function exclusively<Result>(
  name: string,
  work: () => Promise<Result>,
): Promise<Result> {
  return navigator.locks.request(name, work);
}
