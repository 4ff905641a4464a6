import { SessionManager } from '../../services/session/SessionManager';
import { type CollectionName, isFinished } from '../../services/sync';
import { Observable } from '../../utils/Observable';
import type { MemoryDevice } from '../standIns/memory/createMemoryDevice';

/** Lets pending storage operations and requests finish, without reaching a retry or a poll. */
export function flushTasks(): Promise<void> {
  return jest.advanceTimersByTimeAsync(1);
}

/** Starts the app's services on `device`, with no React. Call it again, after `manager.close()`, to restart. */
export async function startServices(device: MemoryDevice) {
  const isForeground = new Observable(true);
  const manager = new SessionManager(device, {
    isMet: isForeground.get,
    subscribe: isForeground.subscribe,
  });
  await manager.restore();
  await flushTasks();

  function getServices() {
    const services = manager.state.get()?.scope.householdServices;
    if (!services) {
      throw new Error('The session has no household');
    }
    return services;
  }

  return {
    manager,
    isForeground,
    getServices,
    listRecords: <Name extends CollectionName>(name: Name) =>
      [...getServices().engine.snapshot.get().records[name].values()].filter(
        record => !isFinished(record),
      ),
  };
}
