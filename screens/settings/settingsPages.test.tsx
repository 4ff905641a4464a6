import { screen } from '@testing-library/react-native';
import {
  createSignedInDevice,
  MEMBER,
  MemoryServer,
  OWNER,
  renderApp,
  renderScreen,
  TEST_PASSWORD,
} from '../../dev/testing';
import { fillFields, pressControl } from '../../dev/testing/controls';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DietaryProfileScreen } from './DietaryProfileScreen';
import { StaplesScreen } from './StaplesScreen';

async function createEnvironment(userId: string) {
  const server = new MemoryServer();
  return { server, device: await createSignedInDevice(server, userId) };
}

describe('Allergens', () => {
  async function renderAllergens(userId = OWNER.id) {
    return renderScreen('DietaryProfile', DietaryProfileScreen, {
      ...(await createEnvironment(userId)),
      params: { section: 'allergens' },
    });
  }

  it('saves and goes back', async () => {
    const { server } = await renderAllergens();
    await pressControl('Peanut', 'checkbox');

    await pressControl('Save changes');

    expect(server.database.household.allergens).toEqual(['peanut']);
    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
  });

  it('asks before discarding a change', async () => {
    await renderAllergens();
    await pressControl('Peanut', 'checkbox');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByRole('checkbox', { name: 'Peanut' })).toBeChecked();
  });

  it('never overwrites an allergen that another device added', async () => {
    const { server } = await renderAllergens();
    await pressControl('Peanut', 'checkbox');
    server.database.updateHousehold({ allergens: ['sesame'], version: 2 });

    await pressControl('Save changes');

    expect(screen.getByText(/another phone/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Sesame' })).toBeChecked();
    expect(server.database.household.allergens).toEqual(['sesame']);
  });

  it('is read-only for a member', async () => {
    await renderAllergens(MEMBER.id);

    expect(screen.getByRole('checkbox', { name: 'Peanut' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
  });
});

describe('Always in my cupboard', () => {
  it('saves a suggested food and a searched one', async () => {
    const { server } = await renderScreen('Staples', StaplesScreen);
    await pressControl('Garlic', 'checkbox');
    await fillFields({ 'Search foods': 'eggs' });
    await pressControl(/^Eggs?$/, 'checkbox');

    await pressControl('Save changes');

    expect(server.database.household.staples).toEqual(['garlic', 'egg']);
  });

  it('keeps the choices when the save fails', async () => {
    const { server } = await renderScreen('Staples', StaplesScreen);
    server.fail('put', '/household/staples', 'network');
    await pressControl('Garlic', 'checkbox');

    await pressControl('Save changes');

    expect(screen.getByRole('alert')).toHaveTextContent(/connection/);
    expect(screen.getByRole('checkbox', { name: 'Garlic' })).toBeChecked();
  });
});

describe('Change password', () => {
  async function changePassword(currentPassword: string) {
    await renderScreen('ChangePassword', ChangePasswordScreen);
    await fillFields({
      'Current password': currentPassword,
      'New password': 'a new password',
    });
    await pressControl('Save password');
  }

  it('confirms the change', async () => {
    await changePassword(TEST_PASSWORD);

    expect(screen.getByText('Password changed')).toBeOnTheScreen();
  });

  it('shows a wrong current password inline', async () => {
    await changePassword('wrong password');

    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t right/);
  });
});

describe('Delete account', () => {
  it('deletes the account and its data on the device', async () => {
    const { server, device } = await createEnvironment(MEMBER.id);
    await renderApp({ server, device });
    await pressControl('Settings');
    await pressControl('Delete account');
    await fillFields({ Password: TEST_PASSWORD });

    await pressControl('Delete my account');

    expect(server.database.accounts.map(({ id }) => id)).toEqual([OWNER.id]);
    expect(await device.keyValueStore.getAllKeys()).toEqual([]);
  });

  it('asks an owner with members to choose a new owner first', async () => {
    await renderScreen('DeleteAccount', DeleteAccountScreen);

    expect(screen.getByText('Choose a new owner first')).toBeOnTheScreen();
  });
});
