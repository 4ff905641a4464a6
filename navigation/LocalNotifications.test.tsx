import { act, screen } from '@testing-library/react-native';
import { focusManager } from '@tanstack/react-query';
import moment from 'moment-timezone';
import {
  advanceTime,
  buildPantryItem,
  createSignedInDevice,
  MemoryServer,
  renderApp,
} from '../dev/testing';
import {
  listScheduled,
  signOut,
  tapNotification,
} from '../dev/testing/cooking';
import type { MemoryDevice } from '../dev/standIns/memory/createMemoryDevice';

const POLL_INTERVAL_MS = 3_000;

const milk = buildPantryItem({ name: 'Milk', expiryDate: '2027-01-13' });

function createServer(items = [milk]) {
  const server = new MemoryServer();
  server.database.putRecords('pantryItems', items);
  return server;
}

function listReminderTimes(device: MemoryDevice) {
  return listScheduled(device, 'reminder').map(({ timestamp }) =>
    moment(timestamp).format('ddd HH:mm'),
  );
}

afterEach(() => moment.tz.setDefault());

describe('daily reminders', () => {
  it('are scheduled for the hour of the household', async () => {
    const { device } = await renderApp({ server: createServer() });
    expect(listReminderTimes(device)).toEqual(['Tue 17:00', 'Wed 17:00']);
  });

  it('skip today when the hour moves to one that has passed', async () => {
    const { server, device } = await renderApp({ server: createServer() });
    server.database.updateHousehold({ reminderHour: 9 });
    await advanceTime(2 * POLL_INTERVAL_MS);
    expect(listReminderTimes(device)).toEqual(['Wed 09:00']);
  });

  it('are cancelled when the item is used', async () => {
    const { server, device } = await renderApp({ server: createServer() });
    server.database.putRecords('pantryItems', [
      { ...milk, quantity: 0, state: 'used' },
    ]);
    await advanceTime(2 * POLL_INTERVAL_MS);
    expect(listReminderTimes(device)).toEqual([]);
  });

  it('follow the device to another time zone', async () => {
    const { device } = await renderApp({ server: createServer() });
    focusManager.setFocused(false);
    moment.tz.setDefault('Asia/Kathmandu');
    jest.spyOn(device.clock, 'getTimeZone').mockReturnValue('Asia/Kathmandu');
    act(() => focusManager.setFocused(true));
    await advanceTime();
    expect(listReminderTimes(device).at(-1)).toBe('Wed 17:00');
  });

  it('are cancelled at sign-out', async () => {
    const { device } = await renderApp({ server: createServer() });
    await signOut();
    expect(listReminderTimes(device)).toEqual([]);
  });

  it('open the expiring items', async () => {
    const { device } = await renderApp({ server: createServer() });
    await tapNotification(device, 'reminder');
    expect(screen.getByRole('radio', { name: 'Expiring 1' })).toBeChecked();
  });
});

it('asks for permission once the pantry has an item', async () => {
  const server = createServer([]);
  const device = await createSignedInDevice(server);
  jest
    .spyOn(device.notifications, 'getPermission')
    .mockResolvedValue('undetermined');
  const requestPermission = jest.spyOn(
    device.notifications,
    'requestPermission',
  );
  await renderApp({ server, device });
  expect(requestPermission).not.toHaveBeenCalled();

  server.database.putRecords('pantryItems', [milk]);
  await advanceTime(2 * POLL_INTERVAL_MS);

  expect(requestPermission).toHaveBeenCalledTimes(1);
});
