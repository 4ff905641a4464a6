export { type Device, DeviceProvider, useDevice } from './DeviceContext';
export type * from './notifications';
export type * from './permissions';
export type * from './photos';
export type * from './storage';
export * from './system';
export { useIsOnline } from './useIsOnline';
