import notifee, { AlarmType, AndroidNotificationSetting, EventType, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { notificationScheduler, registerBackgroundNotificationHandler } from './notificationScheduler';

// The library's own mock is an ES module that Jest does not transform.
jest.mock('@notifee/react-native', () => {
  const methodNames = `createChannel createTriggerNotification getInitialNotification getNotificationSettings
    getTriggerNotifications onBackgroundEvent onForegroundEvent`.split(/\s+/);
  return {
    __esModule: true,
    default: Object.fromEntries(methodNames.map((name) => [name, jest.fn()])),
    AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT_AND_ALLOW_WHILE_IDLE: 3 },
    AndroidImportance: { HIGH: 4 },
    AndroidNotificationSetting: { DISABLED: 0, ENABLED: 1 },
    EventType: { PRESS: 1, DELIVERED: 3 },
    TriggerType: { TIMESTAMP: 0 },
  };
});

const NOTIFICATION = { id: 'e1', title: 'Alimentari', body: 'Call back', deliveryTime: new Date('2100-01-01T09:00Z') };

const buildEvent = (type) => ({ type, detail: { notification: { id: 'e1' } } });

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.onForegroundEvent.mockReturnValue(jest.fn());
});

async function scheduleNotification({ alarm = AndroidNotificationSetting.ENABLED, ...fields } = {}) {
  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm } });
  await notificationScheduler.scheduleNotifications([{ ...NOTIFICATION, ...fields }], 'Reminders');
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

test('schedules a pressable notification that carries the event id, on a channel that it created', async () => {
  const { notification } = await scheduleNotification();

  const [channel] = notifee.createChannel.mock.lastCall;
  expect(notification).toMatchObject({
    id: 'e1',
    data: { eventId: 'e1' },
    android: { channelId: channel.id, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  });
});

test.each([
  ['android', 'R&amp;B &lt;new&gt;'],
  ['ios', 'R&B <new>'],
])("keeps the user's text literal on %s", async (platformName, expectedText) => {
  jest.replaceProperty(Platform, 'OS', platformName);

  const { notification } = await scheduleNotification({ title: 'R&B <new>', body: 'R&B <new>' });

  expect(notification).toMatchObject({ title: expectedText, body: expectedText });
});

test('uses an exact alarm at the delivery time', async () => {
  expect((await scheduleNotification()).trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: NOTIFICATION.deliveryTime.getTime(),
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

test('uses an inexact alarm without the exact-alarm permission', async () => {
  const { trigger } = await scheduleNotification({ alarm: AndroidNotificationSetting.DISABLED });

  expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
});

test('moves a delivery time that has just passed into the future', async () => {
  const deliveryTime = new Date();

  expect((await scheduleNotification({ deliveryTime })).trigger.timestamp).toBeGreaterThan(deliveryTime.getTime());
});

test('lists pending notifications with their delivery times', async () => {
  const trigger = { type: TriggerType.TIMESTAMP, timestamp: 5000 };
  notifee.getTriggerNotifications.mockResolvedValue([{ notification: { id: 'e1' }, trigger }]);

  expect(await notificationScheduler.listPendingNotifications()).toEqual([{ id: 'e1', deliveryTime: new Date(5000) }]);
});

describe('subscribe', () => {
  const listeners = { onPress: jest.fn(), onDelivery: jest.fn() };
  const emitForegroundEvent = (type) => notifee.onForegroundEvent.mock.lastCall[0](buildEvent(type));
  let unsubscribe;

  async function subscribe() {
    unsubscribe = notificationScheduler.subscribe(listeners);
    await new Promise(setImmediate);
  }

  function pressInBackground() {
    registerBackgroundNotificationHandler();
    return notifee.onBackgroundEvent.mock.lastCall[0](buildEvent(EventType.PRESS));
  }

  afterEach(() => unsubscribe());

  test('reports a press in the foreground', async () => {
    await subscribe();

    emitForegroundEvent(EventType.PRESS);

    expect(listeners.onPress.mock.calls).toEqual([['e1']]);
  });

  test('reports a press in the background', async () => {
    await subscribe();

    await pressInBackground();

    expect(listeners.onPress.mock.calls).toEqual([['e1']]);
  });

  test('reports a press that preceded the subscription, to the first subscriber only', async () => {
    await pressInBackground();

    await subscribe();
    unsubscribe();
    await subscribe();

    expect(listeners.onPress.mock.calls).toEqual([['e1']]);
  });

  test('reports the press that started the app', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: { id: 'e1' } });

    await subscribe();

    expect(listeners.onPress.mock.calls).toEqual([['e1']]);
  });

  test('reports a delivery, and not as a press', async () => {
    await subscribe();

    emitForegroundEvent(EventType.DELIVERED);

    expect(listeners.onDelivery).toHaveBeenCalledTimes(1);
    expect(listeners.onPress).not.toHaveBeenCalled();
  });
});
