// The libraries' own mocks where they ship one; otherwise their documented calls, as bare spies.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock.js'),
);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-config', () => ({ SERVER_URL: 'https://wlc.test/' }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  DownloadDirectoryPath: '/downloads',
  exists: jest.fn(async () => false),
  mkdir: jest.fn(),
  copyFile: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@d11/react-native-fast-image', () => {
  const FastImage = (props: object) =>
    require('react').createElement('FastImage', { ...props, testID: 'fast-image' });
  return Object.assign(FastImage, {
    preload: jest.fn(),
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
  });
});
// Tests answer the app's requests themselves: see fakeServer.ts.
jest.mock('axios', () => {
  const http = { request: jest.fn() };
  return { create: () => http };
});
