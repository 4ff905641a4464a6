import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApi } from '../contexts/SessionContext';
import type { AssistantParams, ChatHistory } from '../services/api';
import { createDerivedQueryKey } from '../services/session/queryClient';
import { listRecipeConflicts } from '../utils/recipeConflicts';
import { useHousehold } from './useHousehold';
import { usePantryItems } from './usePantry';
import { useToday } from './useToday';

const HISTORY_QUERY_KEY = createDerivedQueryKey('chatHistory');
const MAX_PANTRY_NAMES = 150;

export interface Question {
  text: string;
  previousParams: AssistantParams | null;
}

/** Returns the user's messages, oldest first. The conflicts of their recipes follow the current profile, also offline. */
export function useChatHistory() {
  const api = useApi();
  const household = useHousehold();
  return useQuery({
    queryKey: HISTORY_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/assistant/messages', { signal }),
    meta: { isPersisted: true },
    select: useCallback(
      ({ messages }: ChatHistory) =>
        messages.map(message => ({
          ...message,
          recipes: message.recipes.map(recipe => ({
            ...recipe,
            conflicts: listRecipeConflicts(recipe, household),
          })),
        })),
      [household],
    ),
  });
}

/** Returns a function that changes the cached history at once, and then refetches it so that the device stores it. */
function useHistoryUpdate() {
  const queryClient = useQueryClient();
  return (update: (history: ChatHistory) => ChatHistory) => {
    queryClient.setQueryData<ChatHistory>(HISTORY_QUERY_KEY, history =>
      update(history ?? { messages: [] }),
    );
    queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY });
  };
}

/** The server knows the synchronised pantry; these names add the items that it has not received yet. */
function usePantryNames(): string[] {
  const today = useToday();
  const names = usePantryItems()
    .filter(({ expiryDate }) => expiryDate >= today)
    .map(({ canonicalName }) => canonicalName);
  return [...new Set(names)].slice(0, MAX_PANTRY_NAMES);
}

export function useAskAssistant() {
  const api = useApi();
  const { allergens, customFlags, diets } = useHousehold();
  const pantryNames = usePantryNames();
  const updateHistory = useHistoryUpdate();
  return useMutation({
    mutationFn: (question: Question) =>
      api.post('/assistant', {
        body: {
          ...question,
          restrictions: { allergens, customFlags, diets },
          pantryNames,
        },
      }),
    onSuccess: ({ messages: addedMessages }) => {
      // A refetch that ran during the request may already hold the messages.
      const addedIds = addedMessages.map(({ id }) => id);
      updateHistory(({ messages }) => ({
        messages: [
          ...messages.filter(({ id }) => !addedIds.includes(id)),
          ...addedMessages,
        ],
      }));
    },
  });
}

export function useClearChatHistory() {
  const api = useApi();
  const updateHistory = useHistoryUpdate();
  return useMutation({
    mutationFn: () => api.delete('/assistant/messages'),
    onSuccess: () => updateHistory(() => ({ messages: [] })),
  });
}
