export type { Mutation } from './mutations';
export * from './ReceiptUploadQueue';
export * from './RecordEditor';
export {
  type CollectionName,
  type Collections,
  isFinished,
  type RecordTypes,
} from './records';
export * from './ScopedStorage';
export * from './storageFormat';
export * from './SyncEngine';
export * from './TaskScheduler';
