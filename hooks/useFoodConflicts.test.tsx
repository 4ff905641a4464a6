import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildPantryItem,
  MemoryServer,
  renderApp,
} from '../dev/testing';
import { pressControl, setIsOnline } from '../dev/testing/controls';

const POLL_INTERVAL_MS = 3000;

function renderWithMilkAllergy() {
  const server = new MemoryServer();
  server.database.updateHousehold({ allergens: ['milk'] });
  server.database.putRecords('pantryItems', [
    buildPantryItem({ name: 'Milk', canonicalName: 'milk' }),
  ]);
  return renderApp({ server });
}

it('marks an allergen on a screen that is first opened offline', async () => {
  const { device } = await renderWithMilkAllergy();
  await setIsOnline(device, false);

  await pressControl('Pantry', 'tab');

  expect(screen.getByText('Contains milk')).toBeOnTheScreen();
});

it('keeps an allergen marked when the list for a changed profile fails to load', async () => {
  const { server } = await renderWithMilkAllergy();
  await pressControl('Pantry', 'tab');
  server.fail('get', '/household/food-conflicts', 'timeout');

  server.database.updateHousehold({ allergens: ['milk', 'peanut'] });
  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(screen.getByText('Contains milk')).toBeOnTheScreen();
});
