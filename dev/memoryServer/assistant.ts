import { v4 as createUuid } from 'uuid';
import type { AssistantParams, ChatMessage } from '../../services/api';
import type { MemoryDatabase } from './MemoryDatabase';
import { assessRecipe } from './recipes';
import type { Router } from './Router';

export const ASSISTANT_REPLY = 'Here are some ideas.';

function buildMessage(fields: Partial<ChatMessage>): ChatMessage {
  return {
    id: createUuid(),
    role: 'user',
    text: '',
    recipeIds: [],
    reasons: [],
    recipes: [],
    params: null,
    at: new Date().toISOString(),
    ...fields,
  };
}

/** Every message is answered with the recipes that have no conflict, and becomes the `query` of its parameters. */
export function registerAssistantRoutes(
  router: Router,
  database: MemoryDatabase,
) {
  let history: ChatMessage[] = [];
  const listRecipes = () =>
    database.recipes.map(recipe => assessRecipe(recipe, database));
  const attachRecipes = (message: ChatMessage) => ({
    ...message,
    recipes: listRecipes().filter(({ id }) => message.recipeIds.includes(id)),
  });

  router.on('post', '/assistant', ({ body: { text } }) => {
    const recipeIds = listRecipes()
      .filter(({ conflicts }) => conflicts.length === 0)
      .map(({ id }) => id);
    const reasons = recipeIds.map(id => `Reason for ${id}`);
    const params: AssistantParams = {
      cuisine: null,
      maxReadyTime: null,
      query: text,
      includeIngredients: [],
      excludeIngredients: [],
      tags: [],
    };
    const answer = { recipeIds, reasons, params };
    const messages = [
      buildMessage({ text }),
      buildMessage({ role: 'assistant', text: ASSISTANT_REPLY, ...answer }),
    ];
    history.push(...messages);
    return {
      ...answer,
      reply: ASSISTANT_REPLY,
      messages: messages.map(attachRecipes),
    };
  });

  router.on('get', '/assistant/messages', () => ({
    messages: history.map(attachRecipes),
  }));

  router.on('delete', '/assistant/messages', () => {
    history = [];
  });
}
