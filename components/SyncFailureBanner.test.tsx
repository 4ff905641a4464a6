import { screen } from '@testing-library/react-native';
import { renderApp } from '../dev/testing';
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
