import { useMemo, useSyncExternalStore } from 'react';
import { v4 as createUuid } from 'uuid';
import { useHouseholdServices } from '../contexts/SessionContext';
import type { CookSession, Deduction } from '../services/api';
import type { CookProgress } from '../services/cooking/CookProgressStore';
import { useDevice } from '../services/device';
import type { Undo } from '../services/sync';
import { useCurrentUser } from './useHousehold';
import { useRecords } from './useRecords';

type CookSettings = Pick<
  CookSession,
  'recipeId' | 'servings' | 'mealPlanEntryId'
>;

export function isUnfinished(session?: CookSession): session is CookSession {
  return session?.state === 'cooking' || session?.state === 'deducting';
}

/** Returns the signed-in user's unfinished cook sessions, newest first. */
export function useUnfinishedCooks(): CookSession[] {
  const { id: userId } = useCurrentUser();
  const sessions = useRecords('cookSessions');
  return useMemo(
    () =>
      sessions
        .filter(session => session.userId === userId && isUnfinished(session))
        .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt)),
    [sessions, userId],
  );
}

export function useUnfinishedCook(recipeId: string): CookSession | undefined {
  return useUnfinishedCooks().find(session => session.recipeId === recipeId);
}

export function useCookProgress(cookSessionId: string) {
  const store = useHouseholdServices().cookProgress;
  const progress = useSyncExternalStore(store.progressById.subscribe, () =>
    store.get(cookSessionId),
  );
  const updateProgress = (changes: Partial<CookProgress>) => {
    store.update(cookSessionId, changes);
  };
  return [progress, updateProgress] as const;
}

/** Every action works offline and takes effect at once. */
export function useCookActions() {
  const { editor, cookProgress } = useHouseholdServices();
  const { clock } = useDevice();
  const { id: userId } = useCurrentUser();

  return useMemo(() => {
    /** Returns the new session's id. */
    function startCook(
      { recipeId, servings, mealPlanEntryId }: CookSettings,
      state: 'cooking' | 'deducting' = 'cooking',
    ): string {
      const id = createUuid();
      editor.create('cookSessions', {
        id,
        userId,
        recipeId,
        servings,
        mealPlanEntryId,
        state,
        startedAt: clock.getCurrentTime().toISOString(),
        finishedAt: null,
      });
      return id;
    }

    /** Moves an unfinished session between Cooking Mode and Deduct Review. */
    function setCookState(id: string, state: 'cooking' | 'deducting'): void {
      const session = editor.find('cookSessions', id);
      if (isUnfinished(session) && session.state !== state) {
        editor.update('cookSessions', id, { state });
      }
    }

    function abandonCook(id: string): void {
      const finishedAt = clock.getCurrentTime().toISOString();
      editor.update('cookSessions', id, { state: 'abandoned', finishedAt });
      cookProgress.remove(id);
    }

    /** Returns null, and deducts nothing, when the session has already ended. */
    function confirmCook(id: string, deductions: Deduction[]): Undo | null {
      const session = editor.find('cookSessions', id);
      if (!isUnfinished(session)) {
        return null;
      }
      const progress = cookProgress.get(id);
      editor.confirmCookSession(id, deductions);
      cookProgress.remove(id);
      return () => {
        editor.undoCookSession(id, deductions);
        // A session deducts only once, so the review continues in a new one.
        cookProgress.update(startCook(session, 'deducting'), progress);
      };
    }

    return { startCook, setCookState, abandonCook, confirmCook };
  }, [editor, cookProgress, clock, userId]);
}
