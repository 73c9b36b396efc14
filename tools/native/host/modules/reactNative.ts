import { reply, soon } from '../clock';
import { isIos } from '../engine';
import { WINDOW } from '../fabric';
import { fail, reportException } from '../failures';
import { handedOver } from './handedOver';

/** React Native's own modules, after `ReactAndroid/…/modules` and `React/CoreModules`. */

export const ignore = (): void => undefined;
const ignoring = (...names: string[]) => Object.fromEntries(names.map((name) => [name, ignore]));
export const emitter = ignoring('addListener', 'removeListeners');
export const constants = (values: object) => ({ getConstants: () => values });

const metrics = { ...WINDOW, scale: 3, fontScale: 1 };
const reactNativeVersion = { major: 0, minor: 86, patch: 3, prerelease: null };

const linking = {
  openURL: (url: string) =>
    reply(() => {
      handedOver.links.push(url);
      return true;
    }),
};

/** Nothing moves: an animation ends as soon as it has started. */
const animated = {
  ...emitter,
  ...ignoring('startOperationBatch', 'finishOperationBatch', 'stopAnimation'),
  ...ignoring('createAnimatedNode', 'dropAnimatedNode', 'setAnimatedNodeValue', 'getValue'),
  ...ignoring('connectAnimatedNodes', 'disconnectAnimatedNodes', 'restoreDefaultValues'),
  ...ignoring('connectAnimatedNodeToView', 'disconnectAnimatedNodeFromView'),
  ...ignoring('addAnimatedEventToView', 'removeAnimatedEventFromView'),
  ...ignoring('startListeningToAnimatedNodeValue', 'stopListeningToAnimatedNodeValue'),
  startAnimatingNode: (_id: number, _node: number, _config: object, end: (how: object) => void) =>
    soon(() => end({ finished: true })),
};

const android = {
  PlatformConstants: constants({ Version: 36, isTesting: false, reactNativeVersion }),
  StatusBarManager: {
    ...constants({ HEIGHT: 47, DEFAULT_BACKGROUND_COLOR: 'black' }),
    ...ignoring('setStyle', 'setColor', 'setTranslucent', 'setHidden'),
  },
  SoundManager: ignoring('playTouchSound'),
  NativeAnimatedModule: animated,
  IntentAndroid: linking,
  // It answers as soon as the chooser opens.
  ShareModule: {
    share: ({ message }: { message: string }) =>
      reply(() => {
        handedOver.sharedTexts.push(message);
        return { action: 'sharedAction' };
      }),
  },
};

const ios = {
  PlatformConstants: constants({
    osVersion: '26.0',
    systemName: 'iOS',
    interfaceIdiom: 'phone',
    isTesting: false,
    reactNativeVersion,
  }),
  StatusBarManager: {
    ...constants({ HEIGHT: 47 }),
    ...ignoring('setStyle', 'setHidden', 'setNetworkActivityIndicatorVisible'),
  },
  NativeAnimatedTurboModule: animated,
  KeyboardObserver: emitter,
  LinkingManager: { ...emitter, ...linking },
  ActionSheetManager: {
    showShareActionSheetWithOptions(
      { message }: { message: string },
      _: unknown,
      onClose: (completed: boolean, activityType: string) => void,
    ) {
      handedOver.sharedTexts.push(message);
      soon(() => onClose(true, 'com.apple.UIKit.activity.Mail'));
    },
  },
};

export const reactNative = {
  ...(isIos ? ios : android),
  DeviceInfo: constants({ Dimensions: { window: metrics, screen: metrics } }),
  SourceCode: constants({
    scriptURL: isIos ? 'file:///main.jsbundle' : 'assets://index.android.bundle',
  }),
  AppState: {
    ...emitter,
    ...constants({ initialAppState: 'active' }),
    getCurrentAppState: (answer: (state: object) => void) =>
      soon(() => answer({ app_state: 'active' })),
  },
  Appearance: { ...emitter, getColorScheme: () => 'light' },
  ExceptionsManager: { reportException },
  NativeMicrotasksCxx: {
    queueMicrotask: (task: () => void) => void Promise.resolve().then(task).catch(fail),
  },
  // With no answer, a flag takes the default that its JavaScript declares.
  NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => ignore }),
  // Nothing is laid out, so a request to measure is never answered.
  NativeDOMCxx: { linkRootNode: () => ({}), ...ignoring('measure', 'measureLayout') },
};
