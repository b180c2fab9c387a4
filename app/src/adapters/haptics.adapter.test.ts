import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics.adapter';

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(async () => undefined),
    notificationAsync: jest.fn(async () => undefined),
    selectionAsync: jest.fn(async () => undefined),
}));

test.each([
    ['selection', selectionAsync, []],
    ['light', impactAsync, ['light']],
    ['medium', impactAsync, ['medium']],
    ['success', notificationAsync, ['success']],
    ['warning', notificationAsync, ['warning']],
    ['error', notificationAsync, ['error']],
] as const)('plays the %s effect', (effect, nativeFunction, expectedArguments) => {
    haptics.playEffect(effect);
    expect(nativeFunction).toHaveBeenLastCalledWith(...expectedArguments);
});
