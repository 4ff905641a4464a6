import { screen } from '@testing-library/react-native';
import { buildReceipt, MemoryServer, renderScreen } from '../../dev/testing';
import { pressControl } from '../../dev/testing/controls';
import { ReceiptHistoryScreen } from './ReceiptHistoryScreen';

it('opens a receipt', async () => {
  const server = new MemoryServer();
  const receipt = buildReceipt({ status: 'confirmed' });
  server.database.receipts.set(receipt.id, receipt);
  const { onNavigate } = await renderScreen(
    'ReceiptHistory',
    ReceiptHistoryScreen,
    { server },
  );

  await pressControl('Greenway Market, 12 Jan · 2 items · £3.60, Added');

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({
      name: 'ReceiptReview',
      params: { receiptId: receipt.id },
    }),
  );
});

it('retries after an error', async () => {
  const server = new MemoryServer();
  const stopFailing = server.fail('get', '/receipts', 'invalid_request');
  await renderScreen('ReceiptHistory', ReceiptHistoryScreen, { server });

  stopFailing();
  await pressControl('Try again');

  expect(screen.getByText('No receipts yet')).toBeOnTheScreen();
});
