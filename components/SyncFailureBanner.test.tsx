import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildPantryItem,
  MemoryServer,
  renderApp,
} from '../dev/testing';
import { fillFields, pressControl } from '../dev/testing/controls';

it('names a rejected edit and gives the reason', async () => {
  const { server } = await renderApp();
  server.fail('put', '/records/pantry_item/{id}', 'limit_exceeded');
  await pressControl('Pantry', 'tab');
  await pressControl('Add item');
  await fillFields({ Name: 'Milk' });

  await pressControl('Add to pantry');

  expect(
    screen.getByText('Your change to Milk wasn’t saved'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/more than Larderly can hold/)).toBeOnTheScreen();
});

it('sends the later edits after a stalled edit is discarded', async () => {
  const server = new MemoryServer();
  const eggs = buildPantryItem({ name: 'Eggs' });
  server.database.putRecords('pantryItems', [eggs]);
  server.fail('put', '/records/pantry_item/{id}', 'internal_error');
  await renderApp({ server });
  await pressControl('Pantry', 'tab');
  await pressControl(/^Eggs,/);
  await pressControl('Freeze');
  await pressControl(/^Eggs,/);
  await pressControl('Used it all');
  await advanceTime(30_000);
  expect(screen.getByText('Your change to Eggs won’t sync')).toBeOnTheScreen();

  await pressControl('Discard');

  expect(server.database.getRecord('pantryItems', eggs.id).state).toBe('used');
});
