// Usage: tsx dev/demo/seed.ts <server URL>
import { createApiClient, hasErrorCode } from '../../services/api';
import { DEMO_MEMBER, DEMO_OWNER, DEMO_PASSWORD } from './logins';
import { DemoRecords } from './records';

async function openAccount(baseUrl: string, login: typeof DEMO_OWNER) {
  const anonymousApi = createApiClient({ baseUrl });
  const body = { ...login, password: DEMO_PASSWORD };
  const { token } = await anonymousApi
    .post('/auth/signup', { body })
    .catch(error => {
      if (!hasErrorCode(error, 'email_taken')) {
        throw error;
      }
      return anonymousApi.post('/auth/login', { body });
    });
  const api = createApiClient({ baseUrl, token });
  return { api, ...(await api.get('/account')) };
}

async function seedDemoHousehold(baseUrl: string | undefined) {
  if (!baseUrl) {
    throw new Error('The first argument must be the server URL');
  }
  const owner = await openAccount(baseUrl, DEMO_OWNER);
  const household =
    owner.household ??
    (await owner.api.post('/households', {
      body: {
        name: 'Maple Road',
        currency: 'GBP',
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        allergens: ['peanut'],
        customFlags: [],
        diets: [],
      },
    }));

  const member = await openAccount(baseUrl, DEMO_MEMBER);
  if (!member.household && household.inviteCode) {
    await member.api.post('/households/join', {
      body: { inviteCode: household.inviteCode },
    });
  }

  const records = new DemoRecords(owner.api, household.id);
  await records.addSavingsHistory();
  await records.addPantry();
  await records.addPlanAndList();
}

seedDemoHousehold(process.argv[2]).catch(error => {
  console.error(error);
  process.exitCode = 1;
});
