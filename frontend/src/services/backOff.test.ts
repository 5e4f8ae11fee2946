import { BackOff } from './backOff.ts';

function waitsWith(random: number) {
  jest.spyOn(Math, 'random').mockReturnValue(random);
  const backOff = new BackOff(1000, 5000);
  const wait = () => {
    const before = Date.now();
    backOff.schedule(() => {});
    jest.runOnlyPendingTimers();
    return Date.now() - before;
  };
  const waits = Array.from({ length: 5 }, wait);
  backOff.reset();
  return [...waits, wait()];
}

afterEach(() => jest.mocked(Math.random).mockRestore());

test('waits double up to the longest, are cut by up to half, and start over after a reset', () => {
  jest.useFakeTimers();
  expect(waitsWith(0)).toEqual([1000, 2000, 4000, 5000, 5000, 1000]);
  expect(waitsWith(0.5)).toEqual([750, 1500, 3000, 3750, 3750, 750]);
  expect(waitsWith(0.99999)).toEqual([500, 1000, 2000, 2500, 2500, 500]);
});
