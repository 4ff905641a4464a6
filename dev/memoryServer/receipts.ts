import { buildPantryItem, buildReceipt } from './fixtures';
import { type MemoryDatabase, requireFound } from './MemoryDatabase';
import type { Router } from './Router';

const PAGE_SIZE = 20;

/** An upload becomes the receipt of `buildReceipt`, parsed at once. */
export function registerReceiptRoutes(
  router: Router,
  database: MemoryDatabase,
) {
  const { receipts } = database;
  const getReceipt = (id: string) => requireFound(receipts.get(id), id);

  router.on('post', '/receipts', ({ body }) => {
    const id = String(body.getAll('id')[0]);
    receipts.set(id, receipts.get(id) ?? buildReceipt({ id }));
    return { ...getReceipt(id), status: 'queued' as const };
  });

  router.on('get', '/receipts', ({ query: { page = 1 } }) => ({
    receipts: [...receipts.values()]
      .reverse()
      .slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
    totalCount: receipts.size,
  }));

  router.on('get', '/receipts/{id}', ({ path }) => getReceipt(path.id));

  router.on('get', '/receipts/{id}/images/{index}', () => new ArrayBuffer(3));

  router.on('delete', '/receipts/{id}', ({ path }) => {
    receipts.delete(path.id);
  });

  router.on('post', '/receipts/{id}/confirm', ({ path, body }) => {
    const receipt = getReceipt(path.id);
    if (receipt.status !== 'confirmed') {
      const items = body.lines
        .filter(line => line.isFood !== false)
        .map(({ id, name, quantity, unit, price, location, expiryDate }) =>
          buildPantryItem({
            sourceLineId: id,
            name,
            quantity,
            unit,
            price,
            location,
            expiryDate,
          }),
        );
      database.putRecords('pantryItems', items);
      const confirmedAt = new Date().toISOString();
      receipts.set(path.id, { ...receipt, status: 'confirmed', confirmedAt });
    }
    return getReceipt(path.id);
  });

  router.on('post', '/receipts/{id}/undo', ({ path }) => {
    const receipt = getReceipt(path.id);
    const deletedAt = new Date().toISOString();
    const removedItems = database
      .listRecords('pantryItems')
      .filter(item => receipt.lines.some(line => line.id === item.sourceLineId))
      .map(item => ({ ...item, state: 'deleted' as const, deletedAt }));
    database.putRecords('pantryItems', removedItems);
    receipts.set(path.id, { ...receipt, status: 'review' });
    return { removedCount: removedItems.length, keptCount: 0 };
  });
}
