import { act, screen } from '@testing-library/react-native';
import type { CookSession, PantryItem } from '../../services/api';
import type { LocalNotification } from '../../services/device';
import { buildCookSession, MemoryServer } from '../memoryServer';
import type { MemoryDevice } from '../standIns/memory/createMemoryDevice';
import { pressControl } from './controls';
import { advanceTime, renderApp } from './render';

/** Returns a server on which the owner has an unfinished cook of egg fried rice. */
export function createCookingServer(
  sessionFields: Partial<CookSession> = {},
  items: PantryItem[] = [],
): MemoryServer {
  const server = new MemoryServer();
  server.database.putRecords('cookSessions', [buildCookSession(sessionFields)]);
  server.database.putRecords('pantryItems', items);
  return server;
}

/** Opens the unfinished cook from Home. */
export function resumeCook(): Promise<void> {
  return pressControl(/^(Continue cooking|Update your pantry):/);
}

export async function restartApp(environment: {
  server: MemoryServer;
  device: MemoryDevice;
}): Promise<void> {
  screen.unmount();
  await renderApp(environment);
}

export function listScheduled(
  device: MemoryDevice,
  kind: LocalNotification['kind'],
): LocalNotification[] {
  return [...device.notifications.scheduled.values()].filter(
    notification => notification.kind === kind,
  );
}

/** Taps the first scheduled notification of `kind`. */
export async function tapNotification(
  device: MemoryDevice,
  kind: LocalNotification['kind'],
): Promise<void> {
  const [notification] = listScheduled(device, kind);
  act(() => device.notifications.emitTap(notification!.data));
  await advanceTime();
}

/** Goes from Home to the sign-in screen. */
export async function signOut(): Promise<void> {
  await pressControl('Settings');
  await pressControl('Sign out');
  await pressControl('Sign out');
}
