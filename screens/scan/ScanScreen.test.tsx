import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createSignedInDevice,
  MemoryServer,
  renderApp,
} from '../../dev/testing';
import { pressControl, setIsOnline } from '../../dev/testing/controls';
import type { PermissionStatus } from '../../services/device';

const PARSE_TIME_MS = 1000;

async function renderAppWithPermission(permission: PermissionStatus) {
  const server = new MemoryServer();
  const device = await createSignedInDevice(server);
  jest.spyOn(device.camera, 'getPermission').mockResolvedValue(permission);
  return renderApp({ server, device });
}

async function openScan(permission: PermissionStatus = 'granted') {
  const { server, device } = await renderAppWithPermission(permission);
  const requestPermission = jest.spyOn(device.camera, 'requestPermission');
  await pressControl('Scan', 'tab');
  const listUploadedPhotos = () =>
    server
      .listRequests('post', '/receipts')
      .map(({ body }) => body.getAll('image'));
  return { server, device, requestPermission, listUploadedPhotos };
}

it('shows progress after a photo, then the parsed lines', async () => {
  const { device } = await openScan();

  await pressControl('Take photo');
  expect(screen.getByText('Reading your receipt')).toBeOnTheScreen();
  await advanceTime(PARSE_TIME_MS);

  expect(screen.getByLabelText('Confirm 2 items')).toBeEnabled();
  expect(device.fileStore.urisByPhotoId.size).toBe(0);
});

it('uploads the sections of a long receipt together, up to four', async () => {
  const { listUploadedPhotos } = await openScan();
  await pressControl('Long receipt', 'checkbox');
  await pressControl('Take photo');
  for (let count = 0; count < 4; count += 1) {
    await pressControl('Add another section');
  }

  await pressControl('Done');

  expect(listUploadedPhotos()).toEqual([Array(4).fill('memory://camera.jpg')]);
});

it('asks for the camera permission once', async () => {
  const { requestPermission } = await openScan('undetermined');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('keeps the answer when an earlier permission read returns after it', async () => {
  const { server, device } = await renderAppWithPermission('undetermined');
  jest
    .spyOn(device.camera, 'getPermission')
    .mockImplementation(
      () =>
        new Promise(resolve => setTimeout(() => resolve('undetermined'), 50)),
    );
  await pressControl('Scan', 'tab');

  await pressControl('Take photo');

  expect(server.listRequests('post', '/receipts')).toHaveLength(1);
});

it('offers the library when the camera is denied', async () => {
  const { listUploadedPhotos } = await openScan('denied');

  await pressControl('Choose from library');

  expect(listUploadedPhotos()).toEqual([['memory://library.jpg']]);
});

it('reports a photo that cannot be stored', async () => {
  const { device } = await openScan();
  jest
    .spyOn(device.fileStore, 'savePhoto')
    .mockRejectedValue(new Error('Disk full'));

  await pressControl('Take photo');

  expect(screen.getByText('We couldn’t use that photo')).toBeOnTheScreen();
});

it('explains a photo that the server refuses', async () => {
  const { server } = await openScan();
  server.fail('post', '/receipts', 'unsupported_image');

  await pressControl('Library');

  expect(screen.getByText(/Use a JPEG or a PNG/)).toBeOnTheScreen();
});

it('deletes a scan whose upload keeps failing', async () => {
  const { server, device } = await openScan();
  server.fail('post', '/receipts', 'internal_error');
  await pressControl('Take photo');
  await pressControl('Back');
  await pressControl('View');

  await pressControl('Delete this scan');
  await pressControl('Delete scan');

  expect(device.fileStore.urisByPhotoId.size).toBe(0);
  expect(screen.queryByText('Photo saved')).toBeNull();
});

it('keeps a section removed while the next photo is prepared', async () => {
  const { device, listUploadedPhotos } = await openScan();
  await pressControl('Long receipt', 'checkbox');
  await pressControl('Take photo');
  jest
    .spyOn(device.imageProcessor, 'preparePhoto')
    .mockImplementation(
      () =>
        new Promise(resolve =>
          setTimeout(() => resolve('memory://second.jpg'), 500),
        ),
    );
  await pressControl('Add another section');

  await pressControl('Remove section 1');
  await advanceTime(500);
  await pressControl('Done');

  expect(listUploadedPhotos()).toEqual([['memory://second.jpg']]);
});

describe('after an offline scan', () => {
  async function scanOffline() {
    const { device } = await openScan();
    await setIsOnline(device, false);
    await pressControl('Take photo');
    return device;
  }

  it('opens Review on reconnect while Scan is in front', async () => {
    const device = await scanOffline();
    expect(screen.getByText('Photo saved')).toBeOnTheScreen();

    await setIsOnline(device, true);
    await advanceTime(PARSE_TIME_MS);

    expect(screen.getByText('Review receipt')).toBeOnTheScreen();
  });

  it('forgets a scan whose receipt another phone deleted', async () => {
    const { server, device } = await openScan();
    await setIsOnline(device, false);
    await pressControl('Take photo');
    await pressControl('Pantry', 'tab');
    await setIsOnline(device, true);
    await advanceTime(PARSE_TIME_MS);
    server.database.receipts.clear();

    await pressControl('Review');
    await pressControl('Back');

    expect(screen.queryByText('Receipt ready to review')).toBeNull();
  });

  it('offers Review in a banner on another screen', async () => {
    const device = await scanOffline();
    await pressControl('Pantry', 'tab');
    await setIsOnline(device, true);
    await advanceTime(PARSE_TIME_MS);
    expect(screen.queryByText('Review receipt')).toBeNull();

    await pressControl('Review');

    expect(screen.getByLabelText('Confirm 2 items')).toBeOnTheScreen();
  });
});
