export * from '../memoryServer';
export * from './environment';
export * from './render';
