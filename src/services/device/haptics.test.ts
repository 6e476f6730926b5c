import { createHaptics } from './haptics';

function recordNativeCalls(platformOs, methodName) {
  const nativeCalls = [];
  const expoHaptics = {
    AndroidHaptics: { Clock_Tick: 'clock-tick', Long_Press: 'long-press' },
    NotificationFeedbackType: { Warning: 'warning' },
    performAndroidHapticsAsync: async (type) => nativeCalls.push(`view ${type}`),
    notificationAsync: async (type) => nativeCalls.push(`notification ${type}`),
    selectionAsync: async () => nativeCalls.push('selection'),
  };
  createHaptics(expoHaptics, platformOs)[methodName]();
  return nativeCalls;
}

test.each([
  ['android', 'playSelection', 'view clock-tick'],
  ['android', 'playAlert', 'view long-press'],
  ['ios', 'playSelection', 'selection'],
  ['ios', 'playAlert', 'notification warning'],
])('on %s, %s plays only the "%s" haptic', (platformOs, methodName, expectedCall) => {
  expect(recordNativeCalls(platformOs, methodName)).toEqual([expectedCall]);
});

test('a rejected native call is handled', () => {
  const rejection = Promise.reject(new Error('Haptics are unavailable'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  createHaptics({ selectionAsync: () => rejection }, 'ios').playSelection();
  expect(catchSpy).toHaveBeenCalled();
});
