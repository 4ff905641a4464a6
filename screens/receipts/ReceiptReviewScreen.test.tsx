import { screen } from '@testing-library/react-native';
import {
  buildReceipt,
  buildReceiptLine,
  MemoryServer,
  renderScreen,
} from '../../dev/testing';
import { fillFields, pressControl } from '../../dev/testing/controls';
import { ApiError, type Receipt } from '../../services/api';
import { ReceiptReviewScreen } from './ReceiptReviewScreen';

const eggs = buildReceiptLine({ name: 'Eggs', price: 1.95 });
const bleach = buildReceiptLine({ name: 'Bleach', price: 1.35, isFood: false });
const doubtfulLine = buildReceiptLine({
  name: 'Tomato',
  rawText: 'SWT POT',
  price: 1.2,
  needsReview: true,
  alternatives: ['sweet potato'],
});
const earlierReceipt = buildReceipt({
  status: 'confirmed',
  confirmedAt: new Date('2027-01-12T09:05:00').toISOString(),
  confirmedByName: 'Tom',
});

async function renderReview(fields?: Partial<Receipt>) {
  const server = new MemoryServer();
  const receipt = buildReceipt({
    lines: [eggs, bleach, doubtfulLine],
    total: 4.5,
    ...fields,
  });
  server.database.receipts.set(receipt.id, receipt);
  const params = { receiptId: receipt.id };
  return {
    ...(await renderScreen('ReceiptReview', ReceiptReviewScreen, {
      server,
      params,
    })),
    receipt,
    async confirm() {
      await pressControl(/^Confirm/);
      return server.listRequests('post', '/receipts/{id}/confirm').at(-1)?.body;
    },
  };
}

describe('lines', () => {
  it('lists doubtful lines first and skipped lines last', async () => {
    await renderReview();

    const names = screen.getAllByText(/^(Eggs|Bleach|Tomato\?)$/);
    expect(names.map(name => name.props.children)).toEqual([
      'Tomato?',
      'Eggs',
      'Bleach',
    ]);
  });

  it('adds the food to the pantry and opens it', async () => {
    const { server, confirm, onNavigate } = await renderReview();

    await confirm();

    expect(server.database.listRecords('pantryItems')).toMatchObject([
      { name: 'Eggs' },
      { name: 'Tomato' },
    ]);
    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({
        params: expect.objectContaining({ screen: 'Pantry' }),
      }),
    );
  });

  it('includes a skipped line', async () => {
    await renderReview();

    await pressControl('Include Bleach');

    expect(screen.getByLabelText('Confirm 3 items')).toBeEnabled();
  });

  it('re-estimates the location and date for a chosen alternative', async () => {
    const { confirm } = await renderReview();
    await pressControl('Edit Tomato');

    await pressControl('Sweet potato');
    await pressControl('Save line');

    expect((await confirm())?.lines[2]).toMatchObject({
      id: doubtfulLine.id,
      name: 'Sweet potato',
      location: 'cupboard',
      expiryDate: '2027-01-26',
      needsReview: false,
    });
  });

  it('restores a deleted line to its position on Undo', async () => {
    const { confirm } = await renderReview();
    await pressControl(/^Eggs,/);
    await pressControl('Delete');
    expect(screen.getByLabelText('Confirm 1 item')).toBeOnTheScreen();

    await pressControl('Undo');

    expect((await confirm())?.lines[0]?.id).toBe(eggs.id);
  });

  it('moves only the estimated dates with the purchase date', async () => {
    const printedLine = buildReceiptLine({ isExpiryEstimated: false });
    const { confirm } = await renderReview({ lines: [eggs, printedLine] });

    await pressControl(/^Change the purchase date/);
    await fillFields({ 'Date picker': '2027-01-10' });

    expect(await confirm()).toMatchObject({
      purchasedAt: '2027-01-10',
      lines: [{ expiryDate: '2027-01-31' }, { expiryDate: '2027-02-02' }],
    });
  });

  it.each([
    [{ total: 4.5 }, 'Lines add up to the total'],
    [{ total: 4.8, adjustment: 0.3 }, 'Lines add up to the total'],
    [{ total: 5 }, 'Lines are £0.50 under the total'],
  ])('checks the lines against %j', async (fields, expected) => {
    await renderReview(fields);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('edits', () => {
  it('asks before Back loses them', async () => {
    await renderReview();
    await pressControl('Tomato looks right');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('asks before dismissing the line editor loses them', async () => {
    await renderReview();
    await pressControl(/^Eggs,/);
    await fillFields({ Quantity: '12' });

    await pressControl('Dismiss');

    expect(
      screen.getByText('Discard your changes to this line?'),
    ).toBeOnTheScreen();
  });

  it('keeps them after a failed confirm', async () => {
    const { server, confirm } = await renderReview();
    await pressControl('Include Bleach');
    server.fail('post', '/receipts/{id}/confirm', 'timeout');

    await confirm();

    expect(screen.getByText(/That took too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Confirm 3 items')).toBeEnabled();
  });
});

describe('duplicates', () => {
  it('blocks a certain duplicate and says who added it', async () => {
    await renderReview({
      duplicateStatus: 'certain',
      duplicateOf: earlierReceipt,
    });

    expect(
      screen.getByText(/^Tom added this one today at 09:05/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Confirm/)).toBeDisabled();
  });

  it('blocks a possible duplicate until the user calls it a different shop', async () => {
    const { confirm } = await renderReview({
      duplicateStatus: 'possible',
      duplicateOf: earlierReceipt,
    });
    expect(screen.getByLabelText(/^Confirm/)).toBeDisabled();

    await pressControl('This is a different shop');

    expect((await confirm())?.isDifferentPurchase).toBe(true);
  });

  it('shows the warning when another phone confirms first', async () => {
    const { server, receipt, confirm } = await renderReview();
    server.on('post', '/receipts/{id}/confirm', () => {
      server.database.receipts.set(receipt.id, {
        ...receipt,
        duplicateStatus: 'certain',
        duplicateOf: earlierReceipt,
      });
      throw new ApiError('duplicate_receipt', 'The purchase was already added');
    });

    await confirm();

    expect(screen.getByText('Receipt already added')).toBeOnTheScreen();
  });
});

describe('a failed receipt', () => {
  const failedFields: Partial<Receipt> = {
    status: 'failed',
    failure: 'no_items',
    lines: [],
    total: null,
  };

  // Regression case 23: a failed scan lost the photo after the paper was gone.
  it('shows its photo during manual entry', async () => {
    await renderReview(failedFields);

    await pressControl('Add lines by hand');

    expect(screen.getByLabelText('Receipt photo 1')).toBeOnTheScreen();
  });

  it('confirms the lines that are typed', async () => {
    const { confirm } = await renderReview(failedFields);
    await pressControl('Add lines by hand');

    await pressControl('Add the first line');
    await fillFields({ Name: 'Milk' });
    await pressControl('Add line');

    expect((await confirm())?.lines).toMatchObject([
      { name: 'Milk', quantity: 1, unit: 'l', expiryDate: '2027-01-19' },
    ]);
  });

  it('can be deleted', async () => {
    const { server } = await renderReview(failedFields);

    await pressControl('Delete this receipt');
    await pressControl('Delete receipt');

    expect(server.database.receipts.size).toBe(0);
  });
});

it('returns a confirmed receipt to review on Undo', async () => {
  await renderReview({
    status: 'confirmed',
    confirmedAt: earlierReceipt.confirmedAt,
  });

  await pressControl('Undo this receipt');
  await pressControl('Remove its items');

  expect(screen.getByLabelText('Confirm 2 items')).toBeEnabled();
});
