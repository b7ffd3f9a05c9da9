// Replaces the native halves of libraries, which exist only on a device.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => ({
  ...require('react-native-worklets/src/mock'),
  getUIRuntimeHolder: () => ({}),
}));
// The library's own test helper can't send touch events, so a test calls the gesture's callbacks.
jest.mock('react-native-gesture-handler', () => {
  const library = jest.requireActual('react-native-gesture-handler');
  return Object.create(library, {
    usePanGesture: { value: jest.fn(library.usePanGesture) },
  });
});
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
  getRandomValues: require('node:crypto').randomFillSync,
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: async () => 1,
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('react-native-webview', () => {
  const { Component, createElement } = require('react');
  class WebView extends Component {
    static postMessage = jest.fn();
    postMessage = WebView.postMessage;
    render() {
      return createElement('WebView', { ...this.props, testID: 'web-view' });
    }
  }
  return { WebView };
});
jest.mock('@react-native-documents/picker', () => ({
  types: { allFiles: '*/*', images: 'image/*', pdf: 'application/pdf' },
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
}));
jest.mock('react-native-pdf-renderer', () => 'PdfRendererView');
jest.mock('expo-audio', () => {
  const player = { seekTo: jest.fn(), play: jest.fn() };
  const recorder = {
    uri: null,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(async () => undefined),
    getStatus: () => ({
      isRecording: true,
      durationMillis: 7000,
      metering: -20,
    }),
  };
  const permission = { granted: true, canAskAgain: true };
  return {
    RecordingPresets: { HIGH_QUALITY: {} },
    createAudioPlayer: () => player,
    useAudioRecorder: () => recorder,
    setAudioModeAsync: jest.fn(async () => undefined),
    getRecordingPermissionsAsync: jest.fn(async () => permission),
    requestRecordingPermissionsAsync: jest.fn(async () => permission),
  };
});
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
}));
jest.mock('expo-gl', () => ({ GLView: 'GLView' }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({
    granted: false,
    canAskAgain: true,
  })),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'ab'.repeat(32) }),
  unregisterForNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: () => 'sagitta://' }));
jest.mock('expo/fetch', () => ({
  fetch: require('node:vm').runInThisContext('fetch'),
}));

const { AppState, DeviceEventEmitter, Share } = require('react-native');
AppState.addEventListener.mockImplementation((_eventName, listener) =>
  DeviceEventEmitter.addListener('appStateDidChange', listener),
);
jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

// @gorhom/bottom-sheet passes dependency arrays, which Reanimated warns about on every hook.
const reanimated = require('react-native-reanimated');
reanimated.configureReanimatedLogger({
  level: reanimated.ReanimatedLogLevel.error,
});
