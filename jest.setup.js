// React records a stack trace for each element, only to add to its warnings. That took a fifth of
// the app tests' time. It stops once this count is past its limit.
Object.defineProperty(
  require('react').__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set() {} },
);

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
// Of these three, only the native half is replaced.
require('./node_modules/@react-native-documents/picker/jest/build/jest/setup');
jest.mock(
  './node_modules/@react-native-documents/viewer/lib/module/spec/NativeDocumentViewer',
  () => ({
    // It resolves once another app is started, and says nothing of what that app did.
    NativeDocumentViewer: { viewDocument: jest.fn(async () => null) },
  }),
);
jest.mock('./src/services/device/calendar/NativeEventEditor', () => ({
  __esModule: true,
  default: { open: jest.fn(async () => true) },
}));
jest.mock('react-native-file-access', () => {
  const { Dirs, FileSystem } = require('./node_modules/react-native-file-access/jest/mock');
  // The library's mock has no folders. On both platforms, unlink removes one with its files, and
  // rejects when nothing is there.
  FileSystem.mkdir = jest.fn(async (path) => path);
  FileSystem.unlink = jest.fn(async (path) => {
    const files = [...FileSystem.filesystem.keys()].filter((it) => `${it}/`.startsWith(`${path}/`));
    if (files.length === 0) throw new Error(`Failed to unlink '${path}'.`);
    for (const file of files) FileSystem.filesystem.delete(file);
    return null;
  });
  return { Dirs, FileSystem };
});
