export * from './ApiError';
export * from './client';
export * from './errorMessages';
export type * from './schema';
