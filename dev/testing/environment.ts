import { AxiosError } from 'axios';
import { AccountStorage } from '../../services/session/AccountStorage';
import { type MemoryServer, OWNER, TODAY } from '../memoryServer';
import {
  createMemoryDevice,
  type MemoryDevice,
} from '../standIns/memory/createMemoryDevice';

// Each test of a file that imports these helpers starts on fake timers, at noon local time on TODAY.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00:00`) });
});

/** Returns a signed-out device that reaches `server` while it is online. */
export function createConnectedDevice(server: MemoryServer): MemoryDevice {
  const device = createMemoryDevice();
  device.httpAdapter = config =>
    device.connectivity.isOnline()
      ? server.adapter(config)
      : Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config));
  return device;
}

/** Returns a device on which the user has signed in, with nothing cached yet. */
export async function createSignedInDevice(
  server: MemoryServer,
  userId = OWNER.id,
): Promise<MemoryDevice> {
  const device = createConnectedDevice(server);
  const { token, user } = server.database.createSession(userId);
  const household = user.householdId
    ? server.database.getHousehold(token)
    : null;
  const storage = new AccountStorage(device);
  await storage.saveAccount({ user, household });
  await storage.saveCredentials({ token, userId });
  return device;
}
