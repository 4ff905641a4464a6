import { screen } from '@testing-library/react-native';
import {
  createSignedInDevice,
  MEMBER,
  MemoryServer,
  renderApp,
} from '../../dev/testing';
import { fillFields, pressControl } from '../../dev/testing/controls';
import { ApiError } from '../../services/api';

const FLAG_FIELD = 'Anything else to avoid?';

async function renderWithoutHousehold() {
  const server = new MemoryServer();
  server.database.removeMember(MEMBER.id);
  const device = await createSignedInDevice(server, MEMBER.id);
  device.clock.getTimeZone = () => 'Europe/Dublin';
  return renderApp({ server, device });
}

async function openAllergyStep() {
  const environment = await renderWithoutHousehold();
  await pressControl('Set up my household');
  await fillFields({ 'Household name': ' Maple Road ' });
  await pressControl('Continue');
  return environment;
}

async function finishFromAllergyStep() {
  await pressControl('Continue');
  await pressControl('Create household');
}

describe('Creating a household', () => {
  it('saves every choice, with the currency of the time zone', async () => {
    const { server } = await openAllergyStep();
    await pressControl('Peanut', 'checkbox');
    await pressControl('Avoid celery');
    await pressControl('Continue');
    await pressControl('Halal', 'checkbox');

    await pressControl('Create household');

    expect(server.database.household).toMatchObject({
      name: 'Maple Road',
      currency: 'EUR',
      timeZone: 'Europe/Dublin',
      allergens: ['peanut'],
      customFlags: ['celery'],
      diets: ['halal'],
    });
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('requires a name', async () => {
    await renderWithoutHousehold();
    await pressControl('Set up my household');

    await pressControl('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(/a name/);
  });

  it('goes back one step and keeps its values', async () => {
    await openAllergyStep();

    await pressControl('Back');

    expect(screen.getByDisplayValue(/Maple Road/)).toBeOnTheScreen();
  });

  it('saves a flag that was typed and not added', async () => {
    const { server } = await openAllergyStep();
    await fillFields({ [FLAG_FIELD]: 'Kiwi' });

    await finishFromAllergyStep();

    expect(server.database.household.customFlags).toEqual(['kiwi']);
  });

  it('shows the foods that a flag matches', async () => {
    const { server } = await openAllergyStep();
    server.on('get', '/custom-flag-matches', () => ({
      canonicalNames: ['mushroom', 'shiitake'],
      recipeCount: 12,
    }));
    await fillFields({ [FLAG_FIELD]: 'mushrooms' });

    await pressControl('Add');

    expect(screen.getByText(/Matches mushroom, shiitake/)).toBeOnTheScreen();
    expect(screen.getByLabelText(FLAG_FIELD)).toHaveDisplayValue('');
  });

  it('refuses a blank flag', async () => {
    await openAllergyStep();
    await fillFields({ [FLAG_FIELD]: '  ' });

    await pressControl('Add');

    expect(screen.getByRole('alert')).toHaveTextContent(/Type a food/);
  });

  it('does not continue with a flag over the length limit', async () => {
    await openAllergyStep();
    await fillFields({ [FLAG_FIELD]: 'a'.repeat(41) });

    await pressControl('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(/40 characters/);
  });

  it('opens the household when the first response was lost', async () => {
    const { server } = await openAllergyStep();
    server.on('post', '/households', async (_request, next) => {
      await next();
      throw new ApiError('timeout', 'The response was dropped');
    });
    await finishFromAllergyStep();
    server.fail('post', '/households', 'already_in_household');

    await pressControl('Create household');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('Joining a household', () => {
  async function join(inviteCode: string) {
    await renderWithoutHousehold();
    await pressControl('Join with a code');
    await fillFields({ 'Invite code': inviteCode });
    await pressControl('Join household');
  }

  it('accepts the code in lower case and with a space', async () => {
    await join('k7qm 2xwp');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('shows a wrong code inline', async () => {
    await join('AAAA AAAA');

    expect(screen.getByRole('alert')).toHaveTextContent(/doesn’t match/);
  });
});
