import { v4 as createUuid } from 'uuid';
import { ApiError, type Role } from '../../services/api';
import { buildHousehold } from './fixtures';
import type { MemoryDatabase } from './MemoryDatabase';
import type { Router } from './Router';

const ROTATED_INVITE_CODE = 'N4VT8HCD';

export function registerHouseholdRoutes(
  router: Router,
  database: MemoryDatabase,
) {
  function buildMember(token: string | undefined, role: Role) {
    const { id, displayName } = database.getAccount(token);
    return { id, displayName, role };
  }

  router.on('post', '/households', ({ token, body }) => {
    const members = [buildMember(token, 'owner')];
    return database.updateHousehold(
      buildHousehold({ ...body, id: createUuid(), members }),
    );
  });

  router.on('post', '/households/join', ({ token, body }) => {
    const { inviteCode, members } = database.household;
    if (body.inviteCode.replace(/\s/g, '').toUpperCase() !== inviteCode) {
      throw new ApiError('invalid_invite_code', 'No household has the code');
    }
    database.updateHousehold({
      members: [...members, buildMember(token, 'member')],
    });
    return database.getHousehold(token);
  });

  router.on('put', '/household', ({ body }) => {
    if (body.version !== database.household.version) {
      throw new ApiError('version_conflict', 'The version is not current');
    }
    return database.updateHousehold({ ...body, version: body.version + 1 });
  });

  router.on('put', '/household/staples', ({ token, body }) => {
    database.updateHousehold(body);
    return database.getHousehold(token);
  });

  router.on('post', '/household/invite-code', () =>
    database.updateHousehold({ inviteCode: ROTATED_INVITE_CODE }),
  );

  router.on('post', '/household/invitations', () => undefined);

  router.on('delete', '/household/members/{id}', ({ path }) => {
    database.removeMember(path.id);
    return database.updateHousehold({ inviteCode: ROTATED_INVITE_CODE });
  });

  router.on('put', '/household/owner', ({ token, body }) => {
    database.updateHousehold({
      members: database.household.members.map(member => ({
        ...member,
        role: member.id === body.userId ? 'owner' : 'member',
      })),
    });
    return database.getHousehold(token);
  });

  router.on('post', '/household/leave', ({ token }) => {
    const { id, role } = database.getUser(token);
    if (role === 'owner' && database.household.members.length > 1) {
      throw new ApiError('owner_cannot_leave', 'Other members remain');
    }
    database.removeMember(id);
  });
}
