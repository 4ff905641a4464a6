import { act, screen } from '@testing-library/react-native';
import {
  createSignedInDevice,
  MEMBER,
  MemoryServer,
  OWNER,
  renderApp,
  renderScreen,
} from '../../dev/testing';
import { fillFields, pressControl } from '../../dev/testing/controls';
import { SettingsScreen } from './SettingsScreen';

async function renderSettings(userId = OWNER.id) {
  const server = new MemoryServer();
  const device = await createSignedInDevice(server, userId);
  return renderScreen('Settings', SettingsScreen, { server, device });
}

describe('Household', () => {
  it('is renamed by the owner', async () => {
    await renderSettings();
    await pressControl('Rename household');
    await fillFields({ 'Household name': 'Maple Road' });

    await pressControl('Save');

    expect(screen.getByText('Maple Road')).toBeOnTheScreen();
  });

  it('offers a member none of the owner’s controls', async () => {
    await renderSettings(MEMBER.id);

    expect(screen.getByText('The Okafors')).toBeOnTheScreen();
    expect(
      screen.queryAllByRole('button', {
        name: /Rename|Manage|Invite|Currency|Time zone|Expiry reminder/,
      }),
    ).toEqual([]);
  });

  it('removes a member and shows the new invite code', async () => {
    await renderSettings();
    await pressControl('Manage Tom');
    await pressControl('Remove from household');

    await pressControl('Remove');

    expect(screen.queryByText('Tom')).toBeNull();
    expect(screen.getByText('N4VT 8HCD')).toBeOnTheScreen();
  });

  it('keeps the sheet open with the error when a removal fails', async () => {
    const { server } = await renderSettings();
    server.fail('delete', '/household/members/{id}', 'network');
    await pressControl('Manage Tom');
    await pressControl('Remove from household');

    await pressControl('Remove');

    expect(screen.getByRole('alert')).toHaveTextContent(/connection/);
  });

  it('hides the invite code after ownership is transferred', async () => {
    await renderSettings();
    await pressControl('Manage Tom');
    await pressControl('Make owner');

    await pressControl('Make owner');

    expect(screen.queryByText('Invite code')).toBeNull();
  });
});

describe('Inviting', () => {
  it('shares the code', async () => {
    const { device } = await renderSettings();
    const shareText = jest.spyOn(device.sharing, 'shareText');
    await pressControl('Invite');

    await pressControl('Share code');

    expect(shareText).toHaveBeenCalledWith(
      expect.stringContaining('K7QM 2XWP'),
    );
  });

  it('emails the code', async () => {
    const { server } = await renderSettings();
    await pressControl('Invite');
    await fillFields({ 'Or send it by email': 'sam@example.com ' });

    await pressControl('Send invitation');

    expect(server.listRequests('post', '/household/invitations')).toMatchObject(
      [{ body: { email: 'sam@example.com' } }],
    );
  });

  it('rotates the code', async () => {
    const { server } = await renderSettings();
    await pressControl('Invite');
    await pressControl('Get a new code');

    await pressControl('Get a new code');

    expect(server.database.household.inviteCode).toBe('N4VT8HCD');
  });
});

describe('Preferences', () => {
  it.each([
    [/^Expiry reminder/, '08:00', { reminderHour: 8 }],
    [/^Currency/, /^Euro/, { currency: 'EUR' }],
    [/^Time zone/, /^Abidjan/, { timeZone: 'Africa/Abidjan' }],
  ])('saves the choice in %s', async (rowName, optionName, expected) => {
    const { server } = await renderSettings();
    await pressControl(rowName);

    await pressControl(optionName, 'radio');

    expect(server.database.household).toMatchObject(expected);
  });

  it('says when a choice was not saved, and shows the stored value', async () => {
    const { device } = await renderSettings();
    await pressControl(/^Expiry reminder/);
    act(() => device.connectivity.setIsOnline(false));

    await pressControl('08:00', 'radio');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByText('Daily at 17:00')).toBeOnTheScreen();
  });

  it('opens the system settings when notifications are denied', async () => {
    const server = new MemoryServer();
    const device = await createSignedInDevice(server);
    device.notifications.getPermission = async () => 'denied';
    const openSettings = jest.spyOn(device.systemSettings, 'open');
    await renderScreen('Settings', SettingsScreen, { server, device });

    await pressControl(/^Turn on notifications/);

    expect(openSettings).toHaveBeenCalled();
  });
});

describe('Account', () => {
  async function openSettingsInApp(userId: string) {
    const server = new MemoryServer();
    const device = await createSignedInDevice(server, userId);
    await renderApp({ server, device });
    await pressControl('Settings');
    return device;
  }

  it('changes the display name', async () => {
    const { server } = await renderSettings();
    await pressControl(/^Change your name/);
    await fillFields({ 'Your name': 'Maya Okafor' });

    await pressControl('Save');

    expect(server.database.accounts[0]?.displayName).toBe('Maya Okafor');
  });

  it('shares the export as a JSON file', async () => {
    const { device } = await renderSettings();
    const shareFile = jest.spyOn(device.sharing, 'shareFile');

    await pressControl('Export my data');

    expect(shareFile).toHaveBeenCalledWith({
      name: 'larderly-export.json',
      mimeType: 'application/json',
      content: expect.stringContaining(OWNER.email),
    });
  });

  it('signs out to the sign-in form', async () => {
    await openSettingsInApp(OWNER.id);
    await pressControl('Sign out');

    await pressControl('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('lets a member leave, to onboarding', async () => {
    await openSettingsInApp(MEMBER.id);
    await pressControl('Leave household');

    await pressControl('Leave');

    expect(screen.getByText('Welcome, Tom')).toBeOnTheScreen();
  });

  it('asks an owner with members to choose a new owner before leaving', async () => {
    await renderSettings();

    await pressControl('Leave household');

    expect(screen.getByText('Choose a new owner first')).toBeOnTheScreen();
  });
});
