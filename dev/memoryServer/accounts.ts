import { v4 as createUuid } from 'uuid';
import { ApiError } from '../../services/api';
import { RESET_CODE } from './fixtures';
import type { MemoryDatabase } from './MemoryDatabase';
import type { Router } from './Router';

export function registerAccountRoutes(
  router: Router,
  database: MemoryDatabase,
) {
  function findAccount(email: string) {
    return database.accounts.find(
      account => account.email === email.trim().toLowerCase(),
    );
  }

  function checkPassword(token: string | undefined, password: string) {
    const account = database.getAccount(token);
    if (account.password !== password) {
      throw new ApiError('wrong_password', 'The password does not match');
    }
    return account;
  }

  function readAccount(token?: string) {
    const user = database.getUser(token);
    const household = user.householdId ? database.getHousehold(token) : null;
    return { user, household };
  }

  router.on('post', '/auth/signup', ({ body }) => {
    if (findAccount(body.email)) {
      throw new ApiError('email_taken', 'The e-mail address has an account');
    }
    const id = createUuid();
    database.accounts.push({ ...body, id, email: body.email.toLowerCase() });
    return database.createSession(id);
  });

  router.on('post', '/auth/login', ({ body }) => {
    const account = findAccount(body.email);
    if (account?.password !== body.password) {
      throw new ApiError('invalid_credentials', 'No account matches');
    }
    return database.createSession(account.id);
  });

  router.on('post', '/auth/logout', ({ token = '' }) => {
    database.userIdsByToken.delete(token);
  });

  router.on('post', '/auth/password-reset', () => undefined);

  router.on('post', '/auth/password-reset/confirm', ({ body }) => {
    const account = findAccount(body.email);
    if (!account || body.code !== RESET_CODE) {
      throw new ApiError('invalid_reset_code', 'The code does not match');
    }
    account.password = body.password;
    return database.createSession(account.id);
  });

  router.on('get', '/account', ({ token }) => readAccount(token));

  router.on('patch', '/account', ({ token, body }) => {
    const account = database.getAccount(token);
    account.displayName = body.displayName;
    database.updateHousehold({
      members: database.household.members.map(member =>
        member.id === account.id ? { ...member, ...body } : member,
      ),
    });
    return database.getUser(token);
  });

  router.on('post', '/account/password', ({ token, body }) => {
    checkPassword(token, body.currentPassword).password = body.newPassword;
  });

  router.on('post', '/account/delete', ({ token, body }) => {
    const account = checkPassword(token, body.password);
    database.removeMember(account.id);
    database.accounts = database.accounts.filter(other => other !== account);
  });

  router.on('get', '/account/export', ({ token }) => ({
    ...readAccount(token),
    exportedAt: new Date().toISOString(),
    pantryItems: database.listRecords('pantryItems'),
    pantryEvents: [...database.pantryEvents.values()],
    shoppingItems: database.listRecords('shoppingItems'),
    mealPlanEntries: database.listRecords('mealPlanEntries'),
    cookSessions: database.listRecords('cookSessions'),
    receipts: [...database.receipts.values()],
    chatMessages: [],
    favouriteRecipeIds: [],
  }));
}
