/** After `denied`, only the system settings can grant the permission. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';
