import { screen } from '@testing-library/react-native';
import {
  createConnectedDevice,
  MemoryServer,
  OWNER,
  renderApp,
  RESET_CODE,
  TEST_PASSWORD,
} from '../../dev/testing';
import { fillFields, pressControl } from '../../dev/testing/controls';

function renderSignedOut() {
  const server = new MemoryServer();
  return renderApp({ server, device: createConnectedDevice(server) });
}

async function signIn(email: string, password: string) {
  await fillFields({ Email: email, Password: password });
  await pressControl('Sign in');
}

describe('Sign in', () => {
  it('opens Home for an address typed with spaces and capitals', async () => {
    await renderSignedOut();

    await signIn(` ${OWNER.email.toUpperCase()} `, TEST_PASSWORD);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('shows a wrong password inline and keeps the typed values', async () => {
    await renderSignedOut();

    await signIn(OWNER.email, 'wrong password');

    expect(screen.getByRole('alert')).toHaveTextContent(/don’t match/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(OWNER.email);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(
      'wrong password',
    );
  });

  it('asks for a retry after a timeout, and the retry succeeds', async () => {
    const { server } = await renderSignedOut();
    const stopFailing = server.fail('post', '/auth/login', 'timeout');
    await signIn(OWNER.email, TEST_PASSWORD);
    expect(screen.getByRole('alert')).toHaveTextContent(/try again/);

    stopFailing();
    await pressControl('Sign in');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('sends nothing while a field is invalid', async () => {
    const { server } = await renderSignedOut();

    await signIn('maya', '');

    expect(screen.getByText(/Enter an address like/)).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(server.listRequests('post', '/auth/login')).toEqual([]);
  });

  it('prefills the address when the session has expired', async () => {
    const server = new MemoryServer();
    server.fail('get', '/account', 'invalid_token');

    await renderApp({ server });

    expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(OWNER.email);
  });
});

describe('Sign up', () => {
  async function signUp(email: string, password: string) {
    await renderSignedOut();
    await pressControl('Create an account');
    await fillFields({
      'Your name': 'Priya Shah',
      Email: email,
      Password: password,
    });
    await pressControl('Create account');
  }

  it('leads to onboarding', async () => {
    await signUp('priya@example.com', TEST_PASSWORD);

    expect(screen.getByText('Welcome, Priya')).toBeOnTheScreen();
  });

  it('names the minimum length of a short password', async () => {
    await signUp('priya@example.com', 'short');

    expect(screen.getByRole('alert')).toHaveTextContent(/at least 8/);
  });

  it('says when the address already has an account', async () => {
    await signUp(OWNER.email, TEST_PASSWORD);

    expect(screen.getByRole('alert')).toHaveTextContent(/already has/);
  });
});

describe('Reset password', () => {
  async function requestCode() {
    const environment = await renderSignedOut();
    await fillFields({ Email: OWNER.email });
    await pressControl('Forgot your password?');
    await pressControl('Send code');
    return environment;
  }

  async function submitCode(code: string) {
    await fillFields({ 'Reset code': code, 'New password': 'a new password' });
    await pressControl('Save and sign in');
  }

  it('signs in with a code in lower case and with spaces', async () => {
    await requestCode();

    await submitCode([...RESET_CODE.toLowerCase()].join(' '));

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('shows a wrong code inline', async () => {
    await requestCode();

    await submitCode('AAAA AAAA');

    expect(screen.getByRole('alert')).toHaveTextContent(/code is wrong/);
  });

  it('sends a new code to the same address', async () => {
    const { server } = await requestCode();

    await pressControl('Send a new code');

    expect(server.listRequests('post', '/auth/password-reset')).toMatchObject([
      { body: { email: OWNER.email } },
      { body: { email: OWNER.email } },
    ]);
  });
});
