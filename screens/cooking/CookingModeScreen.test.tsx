import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  advanceTime,
  buildMealPlanEntry,
  buildPantryItem,
  buildRecipe,
  createSignedInDevice,
  MEMBER,
  MemoryServer,
  renderApp,
} from '../../dev/testing';
import { pressControl } from '../../dev/testing/controls';
import {
  createCookingServer,
  listScheduled,
  restartApp,
  resumeCook,
  signOut,
  tapNotification,
} from '../../dev/testing/cooking';
import type { Notifications } from '../../services/device';

const MINUTE_MS = 60_000;

async function openCookingMode(server = createCookingServer()) {
  const environment = await renderApp({ server });
  await resumeCook();
  return environment;
}

async function startFirstTimer(server = createCookingServer()) {
  const environment = await openCookingMode(server);
  const startTime = Date.now();
  await pressControl('Start timer');
  const listDeadlines = () =>
    listScheduled(environment.device, 'timer').map(
      ({ timestamp }) => timestamp - startTime,
    );
  return { ...environment, startTime, listDeadlines };
}

async function leaveCookingMode(choice: RegExp) {
  await pressControl('Close');
  await pressControl(choice);
}

describe('steps', () => {
  it('show their own ingredients, scaled to the servings', async () => {
    await openCookingMode(createCookingServer({ servings: 3 }));
    await pressControl('Next step');
    expect(screen.getByText('6 eggs, beaten')).toBeOnTheScreen();
    expect(screen.queryByText('225 g rice')).toBeNull();
  });

  it('list every scaled ingredient in a sheet', async () => {
    await openCookingMode(createCookingServer({ servings: 4 }));
    await pressControl('All ingredients');
    expect(screen.getByText('1 tsp')).toBeOnTheScreen();
  });

  it('resume after a restart', async () => {
    const environment = await openCookingMode();
    await pressControl('Next step');
    await restartApp(environment);
    await resumeCook();
    expect(
      screen.getByText('Scramble the eggs in a hot pan.'),
    ).toBeOnTheScreen();
  });

  it('keep the screen awake until the user leaves', async () => {
    const { device } = await renderApp({ server: createCookingServer() });
    const activate = jest.spyOn(device.keepAwake, 'activate');
    const deactivate = jest.spyOn(device.keepAwake, 'deactivate');
    await resumeCook();
    expect(activate).toHaveBeenCalled();
    expect(deactivate).not.toHaveBeenCalled();
    await leaveCookingMode(/^Finish later/);
    expect(deactivate).toHaveBeenCalled();
  });
});

describe('starting', () => {
  async function openPlannedMeal(server: MemoryServer) {
    const entry = buildMealPlanEntry({ servings: 1 });
    server.database.putRecords('mealPlanEntries', [entry]);
    await renderApp({ server });
    await pressControl(/^Egg fried rice,.*(Today|Tonight|dinner)/i);
    return entry;
  }

  // Regression case 22: a planned meal is deducted for its own servings.
  it('deducts a quarter of a 4-serving recipe that is planned for 1', async () => {
    const server = new MemoryServer();
    server.database.recipes = [buildRecipe({ servings: 4 })];
    server.database.putRecords('pantryItems', [
      buildPantryItem({ quantity: 6 }),
    ]);
    await openPlannedMeal(server);

    await pressControl('Start cooking');
    await leaveCookingMode(/^I’ve finished/);
    await pressControl('Confirm');

    expect(
      server.listRequests('get', '/recipes/{recipeId}/deductions').at(-1)
        ?.query,
    ).toEqual({ servings: 1 });
    expect(server.database.listRecords('pantryItems')).toMatchObject([
      { quantity: 5 },
    ]);
  });

  it('continues an unfinished cook of the same recipe', async () => {
    const server = createCookingServer({ servings: 1 });
    const entry = await openPlannedMeal(server);
    await pressControl('Resume cooking');
    expect(server.database.listRecords('cookSessions')).toMatchObject([
      { mealPlanEntryId: entry.id },
    ]);
  });

  async function openFromSearch(server: MemoryServer) {
    await renderApp({ server });
    await pressControl('Search recipes');
    await pressControl(/^Egg fried rice,/);
  }

  it('keeps the servings of an unfinished cook', async () => {
    const server = createCookingServer({ servings: 6 });
    await openFromSearch(server);
    await pressControl('Resume cooking');
    expect(server.database.listRecords('cookSessions')).toMatchObject([
      { servings: 6 },
    ]);
  });

  it('cooks today’s planned meal when its recipe is opened from search', async () => {
    const server = new MemoryServer();
    const entry = buildMealPlanEntry({ servings: 5 });
    server.database.putRecords('mealPlanEntries', [entry]);
    await openFromSearch(server);
    await pressControl('Start cooking');
    expect(server.database.listRecords('cookSessions')).toMatchObject([
      { mealPlanEntryId: entry.id, servings: 5 },
    ]);
  });

  it('does not offer the cook of another member', async () => {
    await renderApp({ server: createCookingServer({ userId: MEMBER.id }) });
    expect(screen.queryByText('Continue cooking')).toBeNull();
  });
});

describe('a timer', () => {
  it('schedules one notification at its deadline', async () => {
    const { listDeadlines } = await startFirstTimer();
    expect(listDeadlines()).toEqual([10 * MINUTE_MS]);
  });

  it('has no notification while it is paused', async () => {
    const { listDeadlines } = await startFirstTimer();
    await pressControl('Pause timer');
    expect(listDeadlines()).toEqual([]);
  });

  it('moves its notification when a minute is added', async () => {
    const { listDeadlines } = await startFirstTimer();
    await pressControl('Add 1 minute');
    expect(listDeadlines()).toEqual([11 * MINUTE_MS]);
  });

  it('runs beside the timer of another step', async () => {
    const server = createCookingServer();
    const steps = buildRecipe().steps.map(step => ({
      ...step,
      timerSeconds: 600,
    }));
    server.database.recipes = [buildRecipe({ steps })];
    const { listDeadlines } = await startFirstTimer(server);
    await pressControl('Next step');
    await pressControl('Start timer');
    expect(listDeadlines()).toHaveLength(2);
  });

  // Regression case 20: the countdown comes from the stored deadline.
  it('shows 6:00 when the app reopens after 4 minutes', async () => {
    const { startTime, server, device } = await startFirstTimer();
    screen.unmount();
    jest.setSystemTime(startTime + 4 * MINUTE_MS);
    await renderApp({ server, device });
    await resumeCook();
    expect(screen.getByRole('timer')).toHaveTextContent(/^6:00/);
  });

  it('keeps running after the Android back button', async () => {
    const event = { type: 'hardwareBackPress', timeStamp: 0 };
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { listDeadlines } = await startFirstTimer();
    act(() =>
      addListener.mock.calls.forEach(([, handleBack]) => handleBack(event)),
    );
    await advanceTime();
    expect(screen.getByText('Continue cooking')).toBeOnTheScreen();
    expect(listDeadlines()).toHaveLength(1);
  });

  it('opens its step when its notification is tapped', async () => {
    const { device } = await startFirstTimer();
    await pressControl('Next step');
    await leaveCookingMode(/^Finish later/);
    await tapNotification(device, 'timer');
    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  it('is cancelled when the cook is abandoned', async () => {
    const { listDeadlines } = await startFirstTimer();
    await leaveCookingMode(/^Stop cooking,/);
    expect(listDeadlines()).toEqual([]);
  });

  it('is cancelled when the user agrees to finish early', async () => {
    const { listDeadlines } = await startFirstTimer();
    await leaveCookingMode(/^I’ve finished/);
    expect(listDeadlines()).toHaveLength(1);
    await pressControl('Finish anyway');
    expect(listDeadlines()).toEqual([]);
  });

  it('is cancelled at sign-out', async () => {
    const { listDeadlines } = await startFirstTimer();
    await leaveCookingMode(/^Finish later/);
    await signOut();
    expect(listDeadlines()).toEqual([]);
  });
});

describe('timer permissions', () => {
  async function startTimerWith(overrides: Partial<Notifications>) {
    const server = createCookingServer();
    const device = await createSignedInDevice(server);
    Object.assign(device.notifications, overrides);
    await renderApp({ server, device });
    await resumeCook();
    await pressControl('Start timer');
    return device;
  }

  it('are requested when the first timer starts', async () => {
    const requestPermission = jest.fn();
    await startTimerWith({
      getPermission: async () => 'undetermined',
      requestPermission,
    });
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  // Regression case 20: a denied exact alarm is explained at the start, with a link to settings.
  it('link to the alarm settings when exact alarms are denied', async () => {
    const openExactAlarmSettings = jest.fn();
    await startTimerWith({
      canScheduleExactAlarms: async () => false,
      openExactAlarmSettings,
    });
    expect(screen.getByText('This timer may ring late')).toBeOnTheScreen();
    await pressControl('Open settings');
    expect(openExactAlarmSettings).toHaveBeenCalled();
  });

  it('link to the app settings when notifications are denied', async () => {
    const device = await startTimerWith({
      getPermission: async () => 'denied',
    });
    const openSettings = jest.spyOn(device.systemSettings, 'open');
    await pressControl('Open settings');
    expect(openSettings).toHaveBeenCalled();
  });

  it('fall back to a toast when notifications are denied', async () => {
    await startTimerWith({ getPermission: async () => 'denied' });
    await advanceTime(10 * MINUTE_MS);
    expect(
      screen.getByText('Egg fried rice, step 1 (10:00)'),
    ).toBeOnTheScreen();
  });
});
