import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildPantryItem,
  buildProposedDeduction,
  type MemoryServer,
  renderApp,
} from '../../dev/testing';
import {
  fillFields,
  pressControl,
  setIsOnline,
} from '../../dev/testing/controls';
import {
  createCookingServer,
  restartApp,
  resumeCook,
} from '../../dev/testing/cooking';
import { ApiError, type ProposedDeduction } from '../../services/api';

const RETRY_DELAY_MS = 10_000;
const EGG_FIELD = 'Eggs used, in pcs';

const eggs = buildPantryItem({
  quantity: 6,
  price: 3,
  expiryDate: '2027-01-13',
});
const basmati = buildPantryItem({ name: 'Basmati', quantity: 1, unit: 'kg' });

function createServer(riceFields: Partial<ProposedDeduction> = {}) {
  const server = createCookingServer({ state: 'deducting' }, [eggs, basmati]);
  server.on('get', '/recipes/{recipeId}/deductions', () => ({
    deductions: [
      buildProposedDeduction(basmati, {
        quantity: 0.15,
        ingredientIndexes: [0],
        ...riceFields,
      }),
      buildProposedDeduction(eggs, { quantity: 4, ingredientIndexes: [1] }),
    ],
  }));
  return server;
}

async function openReview(server = createServer()) {
  const environment = await renderApp({ server });
  await resumeCook();
  return environment;
}

function getQuantities({ database }: MemoryServer) {
  return Object.fromEntries(
    database
      .listRecords('pantryItems')
      .filter(({ state }) => state === 'active')
      .map(({ name, quantity }) => [name, quantity]),
  );
}

describe('amounts', () => {
  it('show what remains', async () => {
    await openReview();
    expect(screen.getByText('850 g left')).toBeOnTheScreen();
  });

  it('update the value rescued', async () => {
    await openReview();
    await pressControl('Increase Eggs');
    expect(screen.getByText('~£2.50')).toBeOnTheScreen();
  });

  it('accept a decimal comma', async () => {
    const { server } = await openReview();
    await fillFields({ [EGG_FIELD]: '2,5' });
    await pressControl('Confirm');
    expect(getQuantities(server)).toEqual({ Eggs: 3.5, Basmati: 0.85 });
  });

  it('block Confirm while one is negative', async () => {
    await openReview();
    await fillFields({ [EGG_FIELD]: '-2' });
    expect(
      screen.getByText('Enter a number, like 2 or 1.5.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check Eggs' })).toBeDisabled();
  });

  it('survive a restart', async () => {
    const environment = await openReview();
    await fillFields({ [EGG_FIELD]: '3' });
    await restartApp(environment);
    await resumeCook();
    expect(screen.getByLabelText(EGG_FIELD)).toHaveDisplayValue('3');
  });

  it('say "about" for an estimate', async () => {
    await openReview(createServer({ precision: 'estimated' }));
    expect(screen.getByText(/That’s about 150 g/)).toBeOnTheScreen();
  });

  it('default to no change in a row to set by hand', async () => {
    const { server } = await openReview(
      createServer({ precision: 'manual', quantity: 0 }),
    );
    expect(screen.getByText(/How much was that\?/)).toBeOnTheScreen();
    await pressControl('Confirm');
    expect(getQuantities(server)).toEqual({ Eggs: 2, Basmati: 1 });
  });

  it('can be added for any other pantry item', async () => {
    const server = createServer();
    server.database.putRecords('pantryItems', [
      buildPantryItem({ name: 'Peas', quantity: 500, unit: 'g' }),
    ]);
    await openReview(server);
    await pressControl('I used something else too');
    await pressControl(/^Peas/, 'radio');
    await fillFields({ 'Peas used, in g': '80' });
    await pressControl('Confirm');
    expect(getQuantities(server).Peas).toBe(420);
  });
});

describe('Confirm', () => {
  it('saves leftovers in the fridge for 3 days', async () => {
    const { server } = await openReview();
    await pressControl('Save leftovers', 'switch');
    await pressControl('Increase leftover portions');
    await pressControl('Confirm');
    expect(server.database.listRecords('pantryItems').at(-1)).toMatchObject({
      name: 'Egg fried rice leftovers',
      quantity: 2,
      location: 'fridge',
      expiryDate: '2027-01-15',
    });
  });

  // Regression case 12: a second tap and a replayed request deduct once.
  it('deducts once after a double tap and a lost response', async () => {
    const { server } = await openReview();
    const stopDropping = server.on(
      'post',
      '/cook-sessions/{id}/confirm',
      async (_request, next) => {
        await next();
        stopDropping();
        throw new ApiError('timeout', 'The response was dropped');
      },
    );
    await pressControl('Save leftovers', 'switch');
    const button = screen.getByRole('button', { name: 'Confirm' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(RETRY_DELAY_MS);

    expect(getQuantities(server).Eggs).toBe(2);
    expect(server.database.pantryEvents.size).toBe(2);
    expect(server.database.listRecords('pantryItems')).toHaveLength(3);
  });

  // Regression case 12: Undo restores the quantities.
  it('is reversed by Undo, leftovers included', async () => {
    const { server } = await openReview();
    await pressControl('Save leftovers', 'switch');
    await pressControl('Confirm');
    await pressControl('Undo');
    expect(getQuantities(server)).toEqual({ Eggs: 6, Basmati: 1 });
  });

  it('can be repeated with a correction after Undo', async () => {
    const { server } = await openReview();
    await pressControl('Confirm');
    await pressControl('Undo');
    await resumeCook();
    await pressControl('Decrease Eggs');
    await pressControl('Confirm');
    expect(getQuantities(server)).toEqual({ Eggs: 3, Basmati: 0.85 });
  });

  it('is withdrawn when another device has confirmed the cook', async () => {
    const { server } = await openReview();
    const [session] = server.database.listRecords('cookSessions');
    server.database.putRecords('cookSessions', [
      { ...session!, state: 'done' },
    ]);
    await advanceTime(RETRY_DELAY_MS);
    expect(screen.getByText('This cook has ended')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('confirms the stored proposal, and sends it on reconnect', async () => {
    const { server, device } = await openReview();
    act(() => device.connectivity.setIsOnline(false));
    await restartApp({ server, device });
    await resumeCook();
    await pressControl('Confirm');

    act(() => device.connectivity.setIsOnline(true));
    await advanceTime();

    expect(getQuantities(server)).toEqual({ Eggs: 2, Basmati: 0.85 });
  });

  it('says on Home that the food rescued lacks the cook, until it is sent', async () => {
    const note = 'Updates when you’re back online';
    const { device } = await openReview();
    await setIsOnline(device, false);
    await pressControl('Confirm');
    expect(screen.getByText(note)).toBeOnTheScreen();

    await setIsOnline(device, true);

    expect(screen.queryByText(note)).toBeNull();
  });

  it('matches by name when no proposal is stored', async () => {
    const { device } = await renderApp({ server: createServer() });
    act(() => device.connectivity.setIsOnline(false));
    await resumeCook();
    expect(screen.getByText('Matched by name only')).toBeOnTheScreen();
    expect(screen.getByLabelText(EGG_FIELD)).toHaveDisplayValue('4');
  });
});
