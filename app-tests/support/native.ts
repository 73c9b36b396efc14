import { removeIntlThatHermesLacks } from '../../src/shared/testing/hermes';

removeIntlThatHermesLacks();

/** The native modules that the preset leaves out. The libraries' JavaScript runs above them. */
const mockNative = {
  /** iOS: `(options, onError, onDone(shared, activity))`. */
  showShareActionSheetWithOptions: jest.fn(),
  /** Android: resolves to `sharedAction` as soon as the chooser opens. */
  share: jest.fn(),
  /** Android: what Back does when the app does not handle it. */
  invokeDefaultBackPressHandler: jest.fn(),
  /** Android's date dialog: resolves to `{ action, timestamp, utcOffset }` when it closes. */
  open: jest.fn(),
  dismiss: jest.fn(),
};
const mockModule = () => ({ __esModule: true, default: mockNative });

jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => mockModule());
jest.mock('react-native/Libraries/Share/NativeShareModule', () => mockModule());
jest.mock('react-native/Libraries/NativeModules/specs/NativeDeviceEventManager', () =>
  mockModule(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  mockModule(),
);
// Looked up at import, though the app never opens them.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

export const native = mockNative;
