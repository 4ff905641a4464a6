import { act, screen } from '@testing-library/react-native';
import { LabelButton } from '../../components/LabelButton';
import { buildPantryItem, MemoryServer, renderScreen } from '../../dev/testing';
import { pressControl } from '../../dev/testing/controls';
import { usePantryActions } from '../../hooks/usePantry';
import { SignOutSheet } from './SignOutSheet';

const item = buildPantryItem();

function SheetWithEditButton() {
  const { deleteItem } = usePantryActions();
  return (
    <>
      <LabelButton label="Edit" onPress={() => deleteItem(item.id)} />
      <SignOutSheet onClose={jest.fn()} />
    </>
  );
}

it('warns of edits that the server does not have yet', async () => {
  const server = new MemoryServer();
  server.database.putRecords('pantryItems', [item]);
  const { device } = await renderScreen('Settings', SheetWithEditButton, {
    server,
  });
  act(() => device.connectivity.setIsOnline(false));

  await pressControl('Edit');

  expect(screen.getByText(/1 change .* will be lost/)).toBeOnTheScreen();
});
