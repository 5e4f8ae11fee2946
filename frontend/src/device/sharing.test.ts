import { writeFile } from '@dr.pogodin/react-native-fs';
import { resultsFileName } from '@wlc/domain';
import { PermissionsAndroid, Platform, Share } from 'react-native';
import { saveTextFile } from './sharing.ts';

function onAndroid(version: number, answer: 'granted' | 'denied') {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);
  return jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(answer);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test.each([
  [29, 1],
  [30, 0],
])('Android API %i asks %i times, and saves to Downloads under a new name', async (api, asks) => {
  const request = onAndroid(api, 'granted');
  expect(await saveTextFile(resultsFileName('Jan: 2.0', true), 'rank')).toBe('downloaded');
  expect(request).toHaveBeenCalledTimes(asks);
  expect(jest.mocked(writeFile).mock.calls).toEqual([
    ['/downloads/Jan-2-0-final-results-1800000000000.csv', 'rank', 'utf8'],
  ]);
});

test('the longest name, with its time, fits the 255 bytes of a file name', async () => {
  onAndroid(36, 'granted');
  await saveTextFile(resultsFileName('𠮷'.repeat(60), false), '');
  const name = jest.mocked(writeFile).mock.calls[0]![0].replace('/downloads/', '');
  expect(new TextEncoder().encode(name)).toHaveLength(238);
});

test('without storage access, an old Android writes nothing', async () => {
  onAndroid(24, 'denied');
  expect(await saveTextFile('results.csv', '')).toBe('denied');
  expect(writeFile).not.toHaveBeenCalled();
});

test('iOS shares the file by its encoded address', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  expect(await saveTextFile('Früh.csv', 'rank')).toBe('shared');
  expect(writeFile).toHaveBeenCalledWith('/caches/Früh.csv', 'rank', 'utf8');
  expect(share).toHaveBeenCalledWith({ url: 'file:///caches/Fr%C3%BCh.csv' });
});
