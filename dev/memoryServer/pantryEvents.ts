import { v4 as createUuid } from 'uuid';
import type { CookResult, PantryEvent } from '../../services/api';
import { addDecimals } from '../../utils/decimal';
import type { MemoryDatabase } from './MemoryDatabase';
import type { Router } from './Router';

type NewEvent = Pick<PantryEvent, 'pantryItemId' | 'kind' | 'quantityDelta'> &
  Partial<Pick<PantryEvent, 'cookSessionId' | 'reversesEventId'>>;

/** The routes that change quantities. Amounts are taken to be in the item's unit, and nothing has a value. */
export function registerPantryEventRoutes(
  router: Router,
  database: MemoryDatabase,
) {
  function applyEvent(id: string, fields: NewEvent): PantryEvent {
    const item = database.getRecord('pantryItems', fields.pantryItemId);
    const quantityDelta = Math.max(fields.quantityDelta, -item.quantity);
    const quantity = addDecimals(item.quantity, quantityDelta);
    const emptyState = fields.kind === 'discard' ? 'discarded' : 'used';
    const state = quantity > 0 ? 'active' : emptyState;
    database.putRecords('pantryItems', [
      { ...item, quantity, state: item.deletedAt ? 'deleted' : state },
    ]);
    const event = {
      at: new Date().toISOString(),
      cookSessionId: null,
      reversesEventId: null,
      ...fields,
      id,
      quantityDelta,
      unit: item.unit,
      valueRescued: 0,
      valueDiscarded: 0,
      revision: database.revision,
    };
    database.pantryEvents.set(id, event);
    return event;
  }

  function finishCookSession(
    cookSessionId: string,
    state: 'done' | 'abandoned',
    events: NewEvent[],
  ): CookResult {
    const session = database.getRecord('cookSessions', cookSessionId);
    if (session.state !== state) {
      events.forEach(event =>
        applyEvent(createUuid(), { ...event, cookSessionId }),
      );
      const finishedAt = new Date().toISOString();
      database.putRecords('cookSessions', [{ ...session, state, finishedAt }]);
    }
    return {
      cookSession: database.getRecord('cookSessions', cookSessionId),
      pantryItems: events.map(({ pantryItemId }) =>
        database.getRecord('pantryItems', pantryItemId),
      ),
      valueRescued: 0,
    };
  }

  router.on(
    'put',
    '/records/pantry_event/{id}',
    ({ path, body }) =>
      database.pantryEvents.get(path.id) ?? applyEvent(path.id, body),
  );

  router.on('post', '/cook-sessions/{id}/confirm', ({ path, body }) => {
    const events = (body.deductions ?? []).map(
      ({ pantryItemId, quantity }): NewEvent => ({
        pantryItemId,
        kind: 'cook_deduct',
        quantityDelta: -quantity,
      }),
    );
    return finishCookSession(path.id, 'done', events);
  });

  router.on('post', '/cook-sessions/{id}/undo', ({ path }) => {
    const reversals = [...database.pantryEvents.values()]
      .filter(event => event.cookSessionId === path.id)
      .map(event => ({
        ...event,
        quantityDelta: -event.quantityDelta,
        reversesEventId: event.id,
      }));
    return finishCookSession(path.id, 'abandoned', reversals);
  });
}
