import { screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import {
  advanceTime,
  buildSavings,
  MemoryServer,
  renderScreen,
} from '../../dev/testing';
import { pressControl } from '../../dev/testing/controls';
import type { Savings } from '../../services/api';
import { DURATIONS_MS } from '../../theme/motion';
import { SavingsCard } from './SavingsCard';
import { SavingsScreen } from './SavingsScreen';

async function renderWithSavings<Props>(
  component: ComponentType<Props>,
  fields: Partial<Savings>,
) {
  const server = new MemoryServer();
  server.on('get', '/savings', () => buildSavings(fields));
  const environment = await renderScreen('Home', component, { server });
  await advanceTime(2 * DURATIONS_MS.countUp);
  return environment;
}

describe('SavingsCard', () => {
  it.each([
    ['GBP', 12.36, '~£12.40'],
    ['JPY', 1234, '~¥1,230'],
  ])(
    'counts up to 10 minor units of %s',
    async (currency, rescued, expected) => {
      await renderWithSavings(SavingsCard, { currency, rescued });
      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it('shows the food discarded beside the food rescued', async () => {
    await renderWithSavings(SavingsCard, { rescued: 5, discarded: 2.08 });
    expect(screen.getByText('~£2.10 thrown away')).toBeOnTheScreen();
  });

  it('asks for prices when none is known', async () => {
    await renderWithSavings(SavingsCard, { hasPrices: false });
    expect(screen.getByText('Add prices to see savings')).toBeOnTheScreen();
  });

  it('opens the Savings screen', async () => {
    const { onNavigate } = await renderWithSavings(SavingsCard, {});
    await pressControl(/^Food rescued this month/);
    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Savings' }),
    );
  });
});

describe('SavingsScreen', () => {
  it('gives screen readers the figures of each month', async () => {
    await renderWithSavings(SavingsScreen, { rescued: 5, discarded: 2 });
    expect(screen.getAllByRole('radio')).toHaveLength(6);
    expect(
      screen.getByRole('radio', {
        name: 'January: ~£5.00 rescued, ~£2.00 thrown away',
      }),
    ).toBeChecked();
  });

  it('shows the selected month in the legend', async () => {
    await renderWithSavings(SavingsScreen, {});
    await pressControl(/^August/, 'radio');
    expect(screen.getByText('August 2026')).toBeOnTheScreen();
  });

  it('lists the foods that are most often discarded', async () => {
    await renderWithSavings(SavingsScreen, {
      mostDiscarded: [{ canonicalName: 'spinach', discardCount: 3, value: 4 }],
    });
    expect(screen.getByText('Spinach')).toBeOnTheScreen();
    expect(screen.getByText('3 times')).toBeOnTheScreen();
  });

  it('loads on retry after a failure', async () => {
    const server = new MemoryServer();
    server.on('get', '/savings', () => buildSavings());
    const stopFailing = server.fail('get', '/savings', 'timeout');
    await renderScreen('Savings', SavingsScreen, { server });
    await advanceTime(5_000);
    stopFailing();
    await pressControl('Try again');
    expect(screen.getByText('Last six months')).toBeOnTheScreen();
  });
});
