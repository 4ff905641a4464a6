import { useMemo } from 'react';
import { useHouseholdServices } from '../contexts/SessionContext';
import {
  type CollectionName,
  isFinished,
  type RecordEditor,
  type RecordTypes,
} from '../services/sync';
import { useSyncSnapshot } from './useSync';

/**
 * Returns a collection's records, pending edits included, in no particular order.
 * Deleted, used, discarded and abandoned records are left out. A record that did
 * not change keeps its identity, so a memoized row skips its render.
 */
export function useRecords<Name extends CollectionName>(
  name: Name,
): RecordTypes[Name][] {
  const records = useSyncSnapshot(snapshot => snapshot.records[name]);
  return useMemo(
    () => [...records.values()].filter(record => !isFinished(record)),
    [records],
  );
}

/** Returns one record, even if it is deleted or finished. */
export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string | undefined,
): RecordTypes[Name] | undefined {
  return useSyncSnapshot(snapshot =>
    id === undefined ? undefined : snapshot.records[name].get(id),
  );
}

export function useRecordEditor(): RecordEditor {
  return useHouseholdServices().editor;
}
