import { screen } from '@testing-library/react-native';
import {
  buildPantryItem,
  buildReceipt,
  MemoryServer,
  renderApp,
} from '../../dev/testing';
import { pressControl } from '../../dev/testing/controls';

it('does not undo a receipt while a pantry edit is unsent', async () => {
  const server = new MemoryServer();
  const receipt = buildReceipt({ status: 'confirmed' });
  server.database.receipts.set(receipt.id, receipt);
  server.database.putRecords('pantryItems', [
    buildPantryItem({ name: 'Eggs' }),
  ]);
  server.fail('put', '/records/pantry_event/{id}', 'timeout');
  await renderApp({ server });
  await pressControl('Pantry', 'tab');
  await pressControl(/^Eggs,/);
  await pressControl('Used it all');
  await pressControl('Scan', 'tab');
  await pressControl('Receipt history');
  await pressControl(/Added$/);

  await pressControl('Undo this receipt');
  await pressControl('Remove its items');

  expect(screen.getByText(/That took too long/)).toBeOnTheScreen();
  expect(server.listRequests('post', '/receipts/{id}/undo')).toEqual([]);
});
