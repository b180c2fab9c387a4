// Each library's own documented mock of its native bindings.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

// Pressable sends these view commands on Android, and React Native's preset does not define them.
require('react-native/Libraries/Components/View/ViewNativeComponent').Commands = {
    hotspotUpdate() {},
    setPressed() {},
};
