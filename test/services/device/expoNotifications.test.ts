import * as ExpoNotifications from 'expo-notifications';

import { createExpoNotifications } from '../../../src/services/device/expoNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo = jest.mocked(ExpoNotifications);
const responseListeners = new Set();

function buildResponse(identifier) {
  return { notification: { request: { identifier } } };
}

function emitResponse(identifier) {
  responseListeners.forEach((listener) => listener(buildResponse(identifier)));
}

beforeEach(() => {
  jest.resetAllMocks();
  responseListeners.clear();
  expo.getLastNotificationResponse.mockReturnValue(null);
  expo.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  });
});

test('installs a handler that presents foreground notifications with a banner and sound', async () => {
  createExpoNotifications();
  const [{ handleNotification }] = expo.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test.each([
  ['a granted permission', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['iOS before its prompt', 'askable', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['Android 13 before its prompt', 'askable', { status: 'denied', granted: false, canAskAgain: true }],
  ['a final refusal', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['Android 13 with notifications disabled', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
])('reads %s as %s', async (_description, expectedPermission, response) => {
  expo.getPermissionsAsync.mockResolvedValue(response);

  expect(await createExpoNotifications().getPermission()).toBe(expectedPermission);
});

test('finishes creating the channel before it prompts', async () => {
  const completedCalls = [];
  expo.setNotificationChannelAsync.mockImplementation(() =>
    Promise.resolve().then(() => completedCalls.push('channel')),
  );
  expo.requestPermissionsAsync.mockImplementation(async () => {
    completedCalls.push('prompt');
    return { status: 'granted', granted: true };
  });

  await createExpoNotifications().requestPermission();

  expect(completedCalls).toEqual(['channel', 'prompt']);
});

test('sends immediately on the channel that it created', async () => {
  await createExpoNotifications().send({ title: 'Title', body: 'Body' });
  const [channelId] = expo.setNotificationChannelAsync.mock.lastCall;

  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { channelId },
  });
});

test('reports the tap that launched the app, and clears it', () => {
  expo.getLastNotificationResponse.mockReturnValue(buildResponse('launch'));
  const listener = jest.fn();

  createExpoNotifications().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a redelivered tap once', () => {
  const listener = jest.fn();
  createExpoNotifications().subscribeToTaps(listener);

  ['first', 'first', 'second'].forEach(emitResponse);

  expect(listener).toHaveBeenCalledTimes(2);
});

test('reports no tap after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createExpoNotifications().subscribeToTaps(listener);

  unsubscribe();
  emitResponse('first');

  expect(listener).not.toHaveBeenCalled();
});
