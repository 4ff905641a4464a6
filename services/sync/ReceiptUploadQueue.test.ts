import { buildReceipt, MemoryServer, TODAY } from '../../dev/memoryServer';
import { createSignedInDevice } from '../../dev/testing/environment';
import { flushTasks, startServices } from '../../dev/testing/session';

const PHOTO_URIS = ['file:///top.jpg', 'file:///bottom.jpg'];

async function setUp() {
  const server = new MemoryServer();
  const device = await createSignedInDevice(server);
  const app = await startServices(device);
  return { server, device, app, queue: app.getServices().uploadQueue };
}

it('uploads an offline scan after a restart, with its id and capture date', async () => {
  const { server, device, app, queue } = await setUp();
  device.connectivity.setIsOnline(false);
  const receiptId = await queue.enqueue(PHOTO_URIS, '2027-01-10');
  await app.manager.close();

  await startServices(device);
  device.connectivity.setIsOnline(true);
  await flushTasks();

  const [request] = server.listRequests('post', '/receipts');
  expect(request?.body.getAll('id')).toEqual([receiptId]);
  expect(request?.body.getAll('capturedOn')).toEqual(['2027-01-10']);
  expect(request?.body.getAll('image')).toEqual(PHOTO_URIS);
});

it.each([
  ['review', 'parsed'],
  ['failed', 'failed'],
] as const)(
  'follows the receipt until its status is %s',
  async (status, stage) => {
    const { server, queue } = await setUp();
    const id = await queue.enqueue(PHOTO_URIS, TODAY);
    await flushTasks();
    server.database.receipts.set(id, buildReceipt({ id, status: 'parsing' }));
    await jest.advanceTimersByTimeAsync(2000);
    expect(queue.uploads.get()).toMatchObject([{ stage: 'parsing' }]);

    server.database.receipts.set(id, buildReceipt({ id, status }));
    await jest.advanceTimersByTimeAsync(2000);

    expect(queue.uploads.get()).toMatchObject([{ stage }]);
  },
);

it('retries an upload that timed out', async () => {
  const { server, queue } = await setUp();
  const stopFailing = server.fail('post', '/receipts', 'timeout');
  await queue.enqueue(PHOTO_URIS, TODAY);
  await flushTasks();

  stopFailing();
  await jest.advanceTimersByTimeAsync(2000);

  expect(queue.uploads.get()).toMatchObject([{ stage: 'parsed' }]);
});

it('keeps the photos and the reason when the server refuses them', async () => {
  const { server, device, queue } = await setUp();
  server.fail('post', '/receipts', 'unsupported_image');

  await queue.enqueue(PHOTO_URIS, TODAY);
  await flushTasks();

  expect(queue.uploads.get()).toMatchObject([
    { stage: 'rejected', errorCode: 'unsupported_image' },
  ]);
  expect(device.fileStore.urisByPhotoId.size).toBe(2);
});

it('deletes the photos of a removed upload', async () => {
  const { device, queue } = await setUp();

  await queue.remove(await queue.enqueue(PHOTO_URIS, TODAY));

  expect(device.fileStore.urisByPhotoId.size).toBe(0);
});

it('gives up on a scan whose photo is no longer on disk', async () => {
  const { device, queue } = await setUp();
  device.connectivity.setIsOnline(false);
  await queue.enqueue(PHOTO_URIS, TODAY);
  device.fileStore.urisByPhotoId.clear();

  device.connectivity.setIsOnline(true);
  await flushTasks();

  expect(queue.uploads.get()).toMatchObject([{ stage: 'rejected' }]);
});
