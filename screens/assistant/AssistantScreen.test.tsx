import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  ASSISTANT_REPLY,
  buildPantryItem,
  MemoryServer,
  renderScreen,
  TODAY,
} from '../../dev/testing';
import {
  fillFields,
  pressControl,
  setIsOnline,
} from '../../dev/testing/controls';
import { addDays } from '../../utils/calendarDate';
import { AssistantScreen } from './AssistantScreen';

const CONNECTION_TITLE = 'The assistant needs a connection';

function renderAssistant(server = new MemoryServer()) {
  return renderScreen('Assistant', AssistantScreen, { server });
}

async function sendMessage(text: string) {
  await fillFields({ Message: text });
  await pressControl('Send');
}

function listSentBodies(server: MemoryServer) {
  return server.listRequests('post', '/assistant').map(({ body }) => body);
}

describe('asking', () => {
  it('welcomes a new user with examples that can be sent', async () => {
    const { server } = await renderAssistant();
    await pressControl('What’s about to go off?');
    expect(listSentBodies(server)).toMatchObject([
      { text: 'What’s about to go off?', previousParams: null },
    ]);
    expect(screen.queryByText('What shall we cook?')).toBeNull();
  });

  it('shows the message, the reply and a reason on each card', async () => {
    await renderAssistant();
    await sendMessage('Rice please');
    expect(screen.getByText('Rice please')).toBeOnTheScreen();
    expect(screen.getByText(ASSISTANT_REPLY)).toBeOnTheScreen();
    expect(screen.getByText('Reason for spinach-rice')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('opens a recipe from its card', async () => {
    const { onNavigate } = await renderAssistant();
    await sendMessage('Rice please');
    await pressControl(/^Spinach rice/);
    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({
        name: 'RecipeDetail',
        params: { recipeId: 'spinach-rice' },
      }),
    );
  });

  it.each([
    ['Spicy', 'Something spicy'],
    ['Light', 'Something light'],
    ['15 minutes', 'Something in 15 minutes'],
  ])('sends the %s chip', async (label, text) => {
    const { server } = await renderAssistant();
    await pressControl(label);
    expect(listSentBodies(server)).toMatchObject([{ text }]);
  });

  it('sends the restrictions and the names of unexpired food', async () => {
    const server = new MemoryServer();
    server.database.updateHousehold({ allergens: ['peanut'] });
    server.database.putRecords('pantryItems', [
      buildPantryItem({ canonicalName: 'egg', expiryDate: TODAY }),
      buildPantryItem({ canonicalName: 'ham', expiryDate: addDays(TODAY, -1) }),
    ]);
    await renderAssistant(server);
    await sendMessage('Lunch');
    expect(listSentBodies(server)).toMatchObject([
      { restrictions: { allergens: ['peanut'] }, pantryNames: ['egg'] },
    ]);
  });

  it('sends a follow-up with the parameters of the last answer', async () => {
    const { server } = await renderAssistant();
    await sendMessage('Curry');
    await sendMessage('Quicker');
    expect(listSentBodies(server)[1]?.previousParams?.query).toBe('Curry');
  });

  it('shows the typing indicator and holds a second message until the answer', async () => {
    const { server } = await renderAssistant();
    server.on('post', '/assistant', () => new Promise(() => {}));
    await sendMessage('Curry');
    await fillFields({ Message: 'Quicker' });
    expect(screen.getByLabelText('Finding recipes')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('the length limit', () => {
  it('refuses a blank message', async () => {
    await renderAssistant();
    await fillFields({ Message: '   ' });
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('accepts 500 characters, counting an emoji as one', async () => {
    await renderAssistant();
    await fillFields({ Message: '🍕'.repeat(500) });
    expect(screen.getByText('500/500')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it('keeps a longer text and names the limit', async () => {
    await renderAssistant();
    await fillFields({ Message: 'a'.repeat(501) });
    expect(screen.getByText('501/500')).toBeOnTheScreen();
    expect(screen.getByText('Keep it to 500 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('failures', () => {
  it('keeps a failed message and sends it again on retry', async () => {
    const { server } = await renderAssistant();
    const stopFailing = server.fail('post', '/assistant', 'internal_error');
    await sendMessage('Curry');
    expect(screen.getByText(CONNECTION_TITLE)).toBeOnTheScreen();

    stopFailing();
    await pressControl('Try again');
    expect(screen.getByText('Curry')).toBeOnTheScreen();
    expect(screen.getByText(ASSISTANT_REPLY)).toBeOnTheScreen();
  });

  it('returns a failed message to the composer for editing', async () => {
    const { server } = await renderAssistant();
    server.fail('post', '/assistant', 'timeout');
    await sendMessage('Curry');
    await pressControl('Edit message');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Curry');
  });

  it('explains a rate limit', async () => {
    const { server } = await renderAssistant();
    server.fail('post', '/assistant', 'rate_limited');
    await sendMessage('Curry');
    expect(screen.getByText(/^Too many tries/)).toBeOnTheScreen();
  });

  it('offers a retry when the history fails to load', async () => {
    const server = new MemoryServer();
    const stopFailing = server.fail('get', '/assistant/messages', 'network');
    await renderAssistant(server);
    await advanceTime(5000);
    stopFailing();
    await pressControl('Try again');
    expect(screen.getByText('What shall we cook?')).toBeOnTheScreen();
  });

  it('disables the composer offline and keeps the draft', async () => {
    const { device } = await renderAssistant();
    await fillFields({ Message: 'Curry' });
    await setIsOnline(device, false);
    expect(screen.getByText(CONNECTION_TITLE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toBeDisabled();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Curry');
  });
});

describe('history', () => {
  it('stays readable offline after a restart', async () => {
    const { server, device } = await renderAssistant();
    await sendMessage('Curry');
    screen.unmount();
    device.connectivity.setIsOnline(false);
    await renderScreen('Assistant', AssistantScreen, { server, device });
    expect(screen.getByText('Curry')).toBeOnTheScreen();
    expect(screen.getByText(CONNECTION_TITLE)).toBeOnTheScreen();
  });

  it('marks an old card that conflicts with the current profile', async () => {
    const { server, device } = await renderAssistant();
    await sendMessage('Satay');
    screen.unmount();
    server.database.updateHousehold({ allergens: ['peanut'] });
    await renderScreen('Assistant', AssistantScreen, { server, device });
    expect(
      screen.getByRole('button', { name: /^Chicken satay, Allergen conflict/ }),
    ).toBeOnTheScreen();
  });

  it('is cleared after a confirmation', async () => {
    await renderAssistant();
    await sendMessage('Curry');
    await pressControl('Clear chat');
    await pressControl('Clear messages');
    expect(screen.queryByText('Curry')).toBeNull();
    expect(screen.getByText('What shall we cook?')).toBeOnTheScreen();
  });
});

it('summarises the household’s restrictions', async () => {
  const server = new MemoryServer();
  server.database.updateHousehold({
    allergens: ['peanut', 'soy'],
    customFlags: ['celery', 'mustard'],
  });
  await renderAssistant(server);
  expect(screen.getByText('No peanut, soy +2')).toBeOnTheScreen();
});

it('sends nothing before the history with its stated allergies has loaded', async () => {
  const server = new MemoryServer();
  server.fail('get', '/assistant/messages', 'timeout');
  await renderScreen('Assistant', AssistantScreen, { server });

  await pressControl('Spicy');

  expect(server.listRequests('post', '/assistant')).toEqual([]);
});
