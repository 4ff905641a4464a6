import {
  buildPantryItem,
  buildShoppingItem,
  MEMBER,
  MemoryServer,
  OWNER,
  TODAY,
} from '../../dev/memoryServer';
import { createSignedInDevice } from '../../dev/testing/environment';
import { flushTasks, startServices } from '../../dev/testing/session';
import { createDerivedQueryKey } from './queryClient';
import { SessionManager } from './SessionManager';

const SHOPPING_ROUTE = '/records/shopping_item/{id}';

/** Starts as the owner, with three edits that are queued because the device is offline. */
async function setUpWithQueuedEdits() {
  const server = new MemoryServer();
  const device = await createSignedInDevice(server);
  const app = await startServices(device);
  device.connectivity.setIsOnline(false);
  for (const name of ['Milk', 'Bread', 'Eggs']) {
    app
      .getServices()
      .editor.create('shoppingItems', buildShoppingItem({ name }));
  }
  await flushTasks();
  return { server, device, app, manager: app.manager };
}

async function setUpWithExpiredToken() {
  const environment = await setUpWithQueuedEdits();
  environment.server.database.userIdsByToken.clear();
  environment.device.connectivity.setIsOnline(true);
  await flushTasks();
  return environment;
}

it('opens offline from the stored account', async () => {
  const device = await createSignedInDevice(new MemoryServer());
  device.connectivity.setIsOnline(false);

  const { manager } = await startServices(device);

  expect(manager.state.get()?.account).toMatchObject({
    user: OWNER,
    household: { name: 'The Okafors' },
  });
});

it('closes after a restore that failed', async () => {
  const device = await createSignedInDevice(new MemoryServer());
  jest
    .spyOn(device.keyValueStore, 'getAllKeys')
    .mockRejectedValue(new Error('Storage is unreadable'));
  const manager = new SessionManager(device, {
    isMet: () => true,
    subscribe: () => () => {},
  });
  await expect(manager.restore()).rejects.toThrow('Storage is unreadable');

  await expect(manager.close()).resolves.toBeUndefined();
});

// Regression case 19: a lossy connection signed the user out.
describe('with three queued edits', () => {
  it.each(['timeout', 'unavailable'] as const)(
    'stays signed in after %s',
    async code => {
      const { server, device, manager } = await setUpWithQueuedEdits();
      server.fail('put', SHOPPING_ROUTE, code);

      device.connectivity.setIsOnline(true);
      await jest.advanceTimersByTimeAsync(10_000);

      expect(manager.state.get()?.account?.user.id).toBe(OWNER.id);
    },
  );

  it('asks for sign-in after invalid_token', async () => {
    const { manager } = await setUpWithExpiredToken();

    expect(manager.state.get()).toMatchObject({
      account: null,
      expiredUser: OWNER,
    });
  });

  it('applies them once when the same user signs in again', async () => {
    const { server, manager } = await setUpWithExpiredToken();
    const session = server.database.createSession(OWNER.id);

    await manager.startSession(session);
    await jest.advanceTimersByTimeAsync(10_000);

    const sentNames = server
      .listRequests('put', SHOPPING_ROUTE)
      .filter(request => request.token === session.token)
      .map(request => request.body.name);
    expect(sentNames).toEqual(['Milk', 'Bread', 'Eggs']);
  });

  it('neither shows nor sends them for another user', async () => {
    const { server, app, manager } = await setUpWithExpiredToken();

    await manager.startSession(server.database.createSession(MEMBER.id));
    await jest.advanceTimersByTimeAsync(10_000);

    expect(app.listRecords('shoppingItems')).toEqual([]);
    expect(server.database.listRecords('shoppingItems')).toEqual([]);
  });
});

it('erases the cache and the outbox of a removed member', async () => {
  const { server, device, manager } = await setUpWithQueuedEdits();
  server.database.removeMember(OWNER.id);

  device.connectivity.setIsOnline(true);
  await flushTasks();

  expect(manager.state.get()).toMatchObject({
    account: { household: null },
    wasRemovedFromHousehold: true,
  });
  expect(await device.keyValueStore.getAllKeys()).toEqual([
    `users/${OWNER.id}/account`,
  ]);
  expect(server.database.listRecords('shoppingItems')).toEqual([]);
});

it('leaves no data, photo or token on the device after an offline sign-out', async () => {
  const { device, app, manager } = await setUpWithQueuedEdits();
  await app.getServices().uploadQueue.enqueue(['file:///photo.jpg'], TODAY);

  await manager.signOut();

  expect(await device.keyValueStore.getAllKeys()).toEqual([]);
  expect(await device.secureStore.getItem('credentials')).toBeNull();
  expect(device.fileStore.urisByPhotoId.size).toBe(0);
});

it('takes the role from a pulled household', async () => {
  const server = new MemoryServer();
  const app = await startServices(
    await createSignedInDevice(server, MEMBER.id),
  );
  server.database.updateHousehold({ members: [{ ...MEMBER, role: 'owner' }] });

  await app.getServices().syncScheduler.requestRun();

  expect(app.manager.state.get()?.account?.user.role).toBe('owner');
});

describe('queries', () => {
  it.each([
    [
      'pantry',
      true,
      (server: MemoryServer) =>
        server.database.putRecords('pantryItems', [buildPantryItem()]),
    ],
    [
      'household',
      true,
      (server: MemoryServer) =>
        server.database.updateHousehold({ allergens: ['egg'] }),
    ],
    [
      'shopping list',
      false,
      (server: MemoryServer) =>
        server.database.putRecords('shoppingItems', [buildShoppingItem()]),
    ],
  ])(
    'after a change to the %s, a derived query is invalidated: %s',
    async (_name, expected, change) => {
      const server = new MemoryServer();
      const app = await startServices(await createSignedInDevice(server));
      const { queryClient, syncScheduler } = app.getServices();
      const queryKey = createDerivedQueryKey('suggestions');
      queryClient.setQueryData(queryKey, []);

      change(server);
      await syncScheduler.requestRun();

      expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(expected);
    },
  );

  it('restores only the queries that opted in to persistence', async () => {
    const device = await createSignedInDevice(new MemoryServer());
    const app = await startServices(device);
    for (const isPersisted of [true, false]) {
      await app.getServices().queryClient.fetchQuery({
        queryKey: [{ isPersisted }],
        queryFn: () => 'result',
        meta: { isPersisted },
      });
    }
    await flushTasks();
    await app.manager.close();

    const { queryClient } = (await startServices(device)).getServices();

    expect(queryClient.getQueriesData({})).toEqual([
      [[{ isPersisted: true }], 'result'],
    ]);
  });
});
