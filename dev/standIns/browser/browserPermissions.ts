import type { PermissionStatus } from '../../../services/device';

type PermissionName = 'camera' | 'notifications' | 'exactAlarms';

/** A permission is granted on request, unless localStorage has `permission.<name>` set to `denied`. */
export function createBrowserPermission(name: PermissionName) {
  const key = `permission.${name}`;
  const getPermission = async () =>
    (localStorage.getItem(key) ?? 'undetermined') as PermissionStatus;
  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') {
        localStorage.setItem(key, 'granted');
      }
      return getPermission();
    },
  };
}

/** Acts as a user who grants the permissions in the system settings and returns to the app. */
export async function grantPermissions(names: PermissionName[]) {
  names.forEach(name => localStorage.setItem(`permission.${name}`, 'granted'));
  document.dispatchEvent(new Event('visibilitychange'));
}
