import { type AxiosAdapter, AxiosError } from 'axios';
import { createApiClient, describeError } from '.';

function createClient(adapter: AxiosAdapter) {
  return createApiClient({
    baseUrl: 'https://api.test',
    adapter,
    token: 'secret',
    householdId: 'household-1',
  });
}

function respondWithError(status: number, data: unknown): AxiosAdapter {
  return async config => {
    const response = { config, status, statusText: '', headers: {}, data };
    throw new AxiosError('Request failed', undefined, config, null, response);
  };
}

it('sends the credentials, a timeout and an encoded path', async () => {
  const adapter = jest.fn().mockResolvedValue({ status: 200, data: {} });

  await createClient(adapter).get('/recipes/{recipeId}', {
    path: { recipeId: 'a/b' },
  });

  expect(adapter.mock.calls[0][0]).toMatchObject({
    url: '/recipes/a%2Fb',
    timeout: 15_000,
    headers: {
      Authorization: 'Bearer secret',
      'Larderly-Household': 'household-1',
    },
  });
});

it('rejects with the code of a problem response', async () => {
  const client = createClient(
    respondWithError(403, { code: 'owner_required', detail: '' }),
  );

  await expect(client.post('/household/invite-code')).rejects.toMatchObject({
    code: 'owner_required',
  });
});

it('treats a proxy’s 401 page as an outage and not as an invalid token', async () => {
  const client = createClient(
    respondWithError(401, '<html>Sign in to Wi-Fi</html>'),
  );

  await expect(client.get('/sync')).rejects.toMatchObject({
    code: 'unavailable',
  });
});

it('never shows the user the text of an unexpected error', () => {
  expect(describeError(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});
