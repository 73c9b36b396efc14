jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock.js'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
// Only the native half is replaced.
require('./node_modules/@react-native-documents/picker/jest/build/jest/setup');
jest.mock('react-native-file-access', () => {
  const { Dirs, FileSystem } = require('./node_modules/react-native-file-access/jest/mock');
  // The library's mock has no folders. On both platforms, unlink removes one with its files.
  FileSystem.mkdir = jest.fn(async (path) => path);
  FileSystem.unlink = jest.fn(async (path) => {
    for (const file of FileSystem.filesystem.keys()) {
      if (`${file}/`.startsWith(`${path}/`)) FileSystem.filesystem.delete(file);
    }
  });
  return { Dirs, FileSystem };
});
