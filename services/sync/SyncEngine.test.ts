import {
  buildCookSession,
  buildPantryItem,
  buildShoppingItem,
  MEMBER,
  MemoryServer,
} from '../../dev/memoryServer';
import { createSignedInDevice } from '../../dev/testing/environment';
import { flushTasks, startServices } from '../../dev/testing/session';
import { ApiError } from '../api';

const eggs = buildPantryItem({ name: 'Eggs', quantity: 6 });
const milk = buildShoppingItem({ name: 'Milk' });
const bread = buildShoppingItem({ name: 'Bread' });
const cookSession = buildCookSession();
const deductions = [{ pantryItemId: eggs.id, quantity: 4, unit: eggs.unit }];

async function setUp() {
  const server = new MemoryServer();
  server.database.putRecords('pantryItems', [eggs]);
  server.database.putRecords('shoppingItems', [milk, bread]);
  server.database.putRecords('cookSessions', [cookSession]);
  const device = await createSignedInDevice(server);
  const app = await startServices(device);
  const { editor, engine, syncScheduler } = app.getServices();
  const shownQuantities: (number | undefined)[] = [];
  engine.snapshot.subscribe(() =>
    shownQuantities.push(editor.find('pantryItems', eggs.id)?.quantity),
  );
  return {
    server,
    device,
    app,
    editor,
    engine,
    syncScheduler,
    shownQuantities,
  };
}

async function dropResponse(
  _request: unknown,
  next: () => Promise<unknown>,
): Promise<never> {
  await next();
  throw new ApiError('timeout', 'The response was dropped');
}

describe('pending edits', () => {
  // Regression case 17: items removed offline came back on reconnect.
  it('keeps an offline delete and tick through a restart and an earlier poll', async () => {
    const { server, device, app, editor } = await setUp();
    device.connectivity.setIsOnline(false);
    editor.delete('shoppingItems', milk.id);
    editor.update('shoppingItems', bread.id, { checked: true });
    await app.manager.close();
    const restarted = await startServices(device);
    const shownLists = [restarted.listRecords('shoppingItems')];
    restarted
      .getServices()
      .engine.snapshot.subscribe(() =>
        shownLists.push(restarted.listRecords('shoppingItems')),
      );

    server.database.putRecords('shoppingItems', [milk, bread]);
    const stopFailing = server.fail(
      'put',
      '/records/shopping_item/{id}',
      'timeout',
    );
    device.connectivity.setIsOnline(true);
    await flushTasks();
    stopFailing();
    await jest.advanceTimersByTimeAsync(1000);

    const otherPhone = await startServices(
      await createSignedInDevice(server, MEMBER.id),
    );
    for (const list of [
      ...shownLists,
      otherPhone.listRecords('shoppingItems'),
    ]) {
      expect(list).toMatchObject([{ name: 'Bread', checked: true }]);
    }
  });

  // Regression case 18: on a weak signal the app showed an empty list.
  it('shows the cache and a new item at once while /sync hangs', async () => {
    const server = new MemoryServer();
    server.database.putRecords(
      'shoppingItems',
      Array.from({ length: 12 }, () => buildShoppingItem()),
    );
    const device = await createSignedInDevice(server);
    await (await startServices(device)).manager.close();
    const hangingPoll = jest.fn(() => new Promise<never>(() => {}));
    server.on('get', '/sync', hangingPoll);
    const app = await startServices(device);
    const { editor, engine } = app.getServices();
    app.getServices().startPolling();

    editor.create('shoppingItems', buildShoppingItem({ name: 'Eggs' }));

    expect(app.listRecords('shoppingItems')).toHaveLength(13);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(engine.snapshot.get().unsentCount).toBe(1);
    expect(hangingPoll).toHaveBeenCalledTimes(1);
  });

  it('lets an edit win although the clock is behind the copy on screen', async () => {
    const { server, editor } = await setUp();
    jest.setSystemTime(new Date('2020-01-01'));

    editor.update('shoppingItems', bread.id, { checked: true });
    await flushTasks();

    expect(server.database.getRecord('shoppingItems', bread.id).checked).toBe(
      true,
    );
  });

  it('shows a deletion from another phone over a pending edit', async () => {
    const { server, app, editor } = await setUp();
    server.fail('put', '/records/shopping_item/{id}', 'unavailable');
    server.database.putRecords('shoppingItems', [
      { ...milk, deletedAt: milk.updatedAt },
    ]);

    editor.update('shoppingItems', milk.id, { checked: true });
    await flushTasks();

    expect(app.listRecords('shoppingItems')).toMatchObject([{ name: 'Bread' }]);
  });

  it('restores a deleted record on Undo', async () => {
    const { server, editor } = await setUp();
    const undo = editor.delete('shoppingItems', milk.id);
    await flushTasks();

    undo();
    await flushTasks();

    expect(
      server.database.getRecord('shoppingItems', milk.id).deletedAt,
    ).toBeNull();
  });

  it('leaves the quantity out of an edit that did not type one', async () => {
    const { server, editor } = await setUp();

    editor.update('pantryItems', eggs.id, { name: 'Duck eggs' });
    await flushTasks();

    const [request] = server.listRequests('put', '/records/pantry_item/{id}');
    expect(request?.body).toMatchObject({ name: 'Duck eggs', quantity: null });
  });
});

describe('quantity changes', () => {
  it('shows an event once from the tap to the pull', async () => {
    const { editor, shownQuantities } = await setUp();

    editor.consume(eggs.id, 'used', 2);
    await flushTasks();

    expect(new Set(shownQuantities)).toEqual(new Set([4]));
  });

  it('shows an event once when its response is lost', async () => {
    const { server, editor, shownQuantities } = await setUp();
    server.on('put', '/records/pantry_event/{id}', dropResponse);

    editor.consume(eggs.id, 'used', 2);
    await jest.advanceTimersByTimeAsync(5000);

    expect(new Set(shownQuantities)).toEqual(new Set([4]));
  });

  it('adds a pending event to what another phone consumed', async () => {
    const { server, editor } = await setUp();
    server.fail('put', '/records/pantry_event/{id}', 'unavailable');
    server.database.putRecords('pantryItems', [{ ...eggs, quantity: 5 }]);

    editor.consume(eggs.id, 'used', 2);
    await flushTasks();

    expect(editor.find('pantryItems', eggs.id)?.quantity).toBe(3);
  });

  it('shows a cook confirmation once although the session has a later revision than the item', async () => {
    const { editor, shownQuantities } = await setUp();

    editor.confirmCookSession(cookSession.id, deductions);
    await flushTasks();

    expect(new Set(shownQuantities)).toEqual(new Set([2]));
  });

  it('shows a cook confirmation once when it is tapped twice and its response is lost', async () => {
    const { server, editor, shownQuantities } = await setUp();
    server.on('post', '/cook-sessions/{id}/confirm', dropResponse);

    editor.confirmCookSession(cookSession.id, deductions);
    editor.confirmCookSession(cookSession.id, deductions);
    await jest.advanceTimersByTimeAsync(5000);

    expect(new Set(shownQuantities)).toEqual(new Set([2]));
  });

  it('restores the deductions and abandons the session on an offline undo', async () => {
    const { device, editor } = await setUp();
    editor.confirmCookSession(cookSession.id, deductions);
    await flushTasks();
    device.connectivity.setIsOnline(false);

    editor.undoCookSession(cookSession.id, deductions);

    expect(editor.find('pantryItems', eggs.id)?.quantity).toBe(6);
    expect(editor.find('cookSessions', cookSession.id)?.state).toBe(
      'abandoned',
    );
  });
});

describe('failures', () => {
  it('reports a rejected edit and sends the next one', async () => {
    const { server, editor, engine } = await setUp();
    server.fail('put', '/records/pantry_item/{id}', 'limit_exceeded');

    editor.update('pantryItems', eggs.id, { name: 'Duck eggs' });
    editor.update('shoppingItems', bread.id, { checked: true });
    await flushTasks();

    expect(engine.failures.get()).toMatchObject([
      { reason: 'rejected', error: { code: 'limit_exceeded' } },
    ]);
    expect(editor.find('pantryItems', eggs.id)?.name).toBe('Eggs');
    expect(server.database.getRecord('shoppingItems', bread.id).checked).toBe(
      true,
    );
  });

  it.each(['timeout', 'rate_limited', 'internal_error'] as const)(
    'retries after %s with the same mutation id',
    async code => {
      const { server, editor } = await setUp();
      const stopFailing = server.fail(
        'put',
        '/records/shopping_item/{id}',
        code,
      );
      editor.update('shoppingItems', bread.id, { checked: true });
      await flushTasks();

      stopFailing();
      await jest.advanceTimersByTimeAsync(1000);

      const [first, second] = server.listRequests(
        'put',
        '/records/shopping_item/{id}',
      );
      expect(second?.body).toEqual(first?.body);
      expect(server.database.getRecord('shoppingItems', bread.id).checked).toBe(
        true,
      );
    },
  );

  it('withdraws the report of a stalled edit once the server accepts it', async () => {
    const { server, editor, engine } = await setUp();
    const stopFailing = server.fail(
      'put',
      '/records/pantry_item/{id}',
      'internal_error',
    );
    editor.update('pantryItems', eggs.id, { name: 'Duck eggs' });
    await jest.advanceTimersByTimeAsync(120_000);
    expect(engine.failures.get()).toMatchObject([{ reason: 'stalled' }]);

    stopFailing();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(engine.failures.get()).toEqual([]);
    expect(server.database.getRecord('pantryItems', eggs.id).name).toBe(
      'Duck eggs',
    );
  });

  it('ignores the Undo of a record whose creation was rejected', async () => {
    const { server, editor, engine } = await setUp();
    const item = buildPantryItem();
    server.fail('put', '/records/pantry_item/{id}', 'limit_exceeded');
    editor.create('pantryItems', item);
    await flushTasks();

    editor.delete('pantryItems', item.id);

    expect(engine.snapshot.get().unsentCount).toBe(0);
  });

  it('reports an edit that could not be stored, and still sends it', async () => {
    const { server, device, editor, engine } = await setUp();
    jest
      .spyOn(device.keyValueStore, 'setItem')
      .mockRejectedValueOnce(new Error('Disk full'));

    editor.update('shoppingItems', bread.id, { checked: true });
    await flushTasks();

    expect(engine.failures.get()).toEqual([{ reason: 'not_stored' }]);
    expect(server.database.getRecord('shoppingItems', bread.id).checked).toBe(
      true,
    );
  });
});

describe('device storage', () => {
  async function corruptFirstValue(
    device: Awaited<ReturnType<typeof setUp>>['device'],
    keyPart: string,
  ) {
    const keys = await device.keyValueStore.getAllKeys();
    const key = keys.find(candidate => candidate.includes(keyPart));
    await device.keyValueStore.setItem(String(key), '{"version":1,"data":{}}');
  }

  it('loses only the unreadable entry of the outbox', async () => {
    const { device, app, editor } = await setUp();
    device.connectivity.setIsOnline(false);
    editor.update('shoppingItems', milk.id, { checked: true });
    editor.update('shoppingItems', bread.id, { checked: true });
    await app.manager.close();
    await corruptFirstValue(device, '/outbox/');

    const restarted = (await startServices(device)).getServices();

    expect(restarted.editor.find('shoppingItems', bread.id)?.checked).toBe(
      true,
    );
    expect(restarted.engine.failures.get()).toEqual([{ reason: 'unreadable' }]);
  });

  it('pulls everything again when a shard is unreadable', async () => {
    const { device, app } = await setUp();
    await app.manager.close();
    await corruptFirstValue(device, '/replica/pantryItems/');

    const restarted = await startServices(device);

    expect(restarted.listRecords('pantryItems')).toHaveLength(1);
  });

  it('prunes finished items and tombstones at the next start', async () => {
    const { device, app, editor } = await setUp();
    editor.consume(eggs.id, 'used');
    editor.delete('shoppingItems', milk.id);
    await flushTasks();
    await app.manager.close();

    await startServices(device);

    const keys = await device.keyValueStore.getAllKeys();
    const values = await Promise.all(keys.map(device.keyValueStore.getItem));
    expect(values.join()).not.toMatch(new RegExp(`${eggs.id}|${milk.id}`));
  });

  it('writes under 5% of the replica for one edit among 2,000 items', async () => {
    const { server, device, editor, syncScheduler } = await setUp();
    const setItem = jest.spyOn(device.keyValueStore, 'setItem');
    const countWrittenCharacters = () =>
      setItem.mock.calls.reduce((sum, [, value]) => sum + value.length, 0);
    server.database.putRecords(
      'pantryItems',
      Array.from({ length: 2000 }, () => buildPantryItem()),
    );
    await syncScheduler.requestRun();
    const replicaSize = countWrittenCharacters();
    setItem.mockClear();

    editor.update('pantryItems', eggs.id, { name: 'Duck eggs' });
    await flushTasks();

    expect(countWrittenCharacters()).toBeLessThan(replicaSize * 0.05);
  });
});

describe('polling', () => {
  it('polls every 3 seconds until it is stopped', async () => {
    const { server, app } = await setUp();
    const stopPolling = app.getServices().startPolling();
    await jest.advanceTimersByTimeAsync(6500);
    stopPolling();
    await jest.advanceTimersByTimeAsync(60_000);

    // One at launch, one on focus and two at the interval.
    expect(server.listRequests('get', '/sync')).toHaveLength(4);
  });

  it('pauses in the background and pulls on return', async () => {
    const { server, app } = await setUp();
    app.getServices().startPolling();
    await flushTasks();
    const pollCount = server.listRequests('get', '/sync').length;

    app.isForeground.set(false);
    await jest.advanceTimersByTimeAsync(60_000);
    app.isForeground.set(true);
    await flushTasks();

    expect(server.listRequests('get', '/sync')).toHaveLength(pollCount + 1);
  });

  it('replaces the replica when the server was restored from a backup', async () => {
    const { server, app, syncScheduler } = await setUp();
    server.on('get', '/sync', async (_request, next) => ({
      ...(await next()),
      cursor: 1,
      shoppingItems: [{ ...milk, revision: 1 }],
    }));

    await syncScheduler.requestRun();

    expect(app.listRecords('shoppingItems')).toMatchObject([{ name: 'Milk' }]);
  });

  it('applies all pages of a pull in one step', async () => {
    const { server, syncScheduler, shownQuantities } = await setUp();
    server.database.putRecords('pantryItems', [{ ...eggs, quantity: 5 }]);
    const stopPaging = server.on('get', '/sync', async (_request, next) => {
      const page = await next();
      stopPaging();
      server.database.putRecords('pantryItems', [{ ...eggs, quantity: 3 }]);
      return { ...page, hasMore: true };
    });

    await syncScheduler.requestRun();

    expect(shownQuantities).toEqual([3]);
  });
});
