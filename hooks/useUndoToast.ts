import { useCallback } from 'react';
import { useShowToast } from '../components/ToastProvider';
import type { Undo } from '../services/sync';

/** Returns a stable function that reports an edit and offers to reverse it. */
export function useUndoToast() {
  const showToast = useShowToast();
  return useCallback(
    (title: string, undo: Undo, message?: string) =>
      showToast({ title, message, action: { label: 'Undo', onPress: undo } }),
    [showToast],
  );
}
