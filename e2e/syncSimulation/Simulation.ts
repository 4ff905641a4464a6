import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import {
  buildCookSession,
  buildMealPlanEntry,
  buildPantryItem,
  buildShoppingItem,
} from '../../dev/memoryServer/fixtures';
import { isFinished, type Undo } from '../../services/sync';
import type { NetworkOutcome, SimulatedDevice } from './SimulatedDevice';

/** Large enough that no consumption is clamped at zero, so the expected quantity is a plain sum. */
const INITIAL_QUANTITY = 10_000;

const EDITABLE_COLLECTIONS = [
  'pantryItems',
  'shoppingItems',
  'mealPlanEntries',
] as const;

const ACTION_WEIGHTS = {
  add: 5,
  edit: 4,
  delete: 1,
  consume: 5,
  cook: 2,
  undo: 2,
  synchronize: 8,
  toggleNetwork: 1,
  restart: 1,
  crash: 2,
};

type Action = keyof typeof ACTION_WEIGHTS;

const stepArbitrary = fc.noBias(
  fc.record({
    deviceIndex: fc.nat(),
    action: fc.constantFrom(
      ...Object.entries(ACTION_WEIGHTS).flatMap(([action, weight]) =>
        Array<Action>(weight).fill(action as Action),
      ),
    ),
    collection: fc.constantFrom(...EDITABLE_COLLECTIONS),
    recordIndex: fc.nat(),
    amount: fc.integer({ min: 1, max: 9 }),
    outcomes: fc.array(
      fc.constantFrom<NetworkOutcome>(
        'delivered',
        'delivered',
        'request_lost',
        'response_lost',
      ),
      { maxLength: 4 },
    ),
  }),
);

type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export function generateSteps(seed: number, stepCount: number): Step[] {
  return fc.sample(stepArbitrary, { seed, numRuns: stepCount });
}

function pick<Value>(values: Value[], index: number): Value | undefined {
  return values[index % values.length];
}

/** Performs steps on the devices, and records what the users did, to compare with the result. */
export class Simulation {
  readonly addedIds = new Set<string>();
  readonly deletedIds = new Set<string>();
  readonly expectedQuantities = new Map<string, number>();
  /** An item's quantity if no consumption were undone. A device that shows less has counted one twice. */
  private readonly minimumQuantities = new Map<string, number>();
  private readonly undosByDevice = new Map<SimulatedDevice, Undo>();

  constructor(private readonly devices: SimulatedDevice[]) {}

  async runStep(step: Step): Promise<void> {
    const device = pick(this.devices, step.deviceIndex);
    if (!device) {
      throw new Error('The simulation has no devices');
    }
    await this.performAction(device, step);
    const { snapshot, failures } = device.engine;
    if (failures.get().length > 0) {
      throw new Error(`An edit failed: ${JSON.stringify(failures.get())}`);
    }
    for (const { id, quantity } of snapshot
      .get()
      .records.pantryItems.values()) {
      if (quantity < (this.minimumQuantities.get(id) ?? 0)) {
        throw new Error(
          `Item ${id} shows ${quantity}, so a change counts twice`,
        );
      }
    }
  }

  private async performAction(device: SimulatedDevice, step: Step) {
    switch (step.action) {
      case 'add':
        return this.addRecord(device, step);
      case 'edit':
      case 'delete':
        return this.changeRecord(device, step);
      case 'consume':
      case 'cook':
        return this.consumeItem(device, step);
      case 'undo':
        this.undosByDevice.get(device)?.();
        return this.undosByDevice.delete(device);
      case 'synchronize':
        return device.synchronize(step.outcomes);
      case 'toggleNetwork':
        device.isOnline = !device.isOnline;
        return;
      case 'restart':
        this.undosByDevice.delete(device);
        return device.restart();
      case 'crash':
        this.undosByDevice.delete(device);
        return device.crashWhileSynchronizing(step.amount - 1);
    }
  }

  private addRecord({ editor }: SimulatedDevice, { collection }: Step) {
    const id = randomUUID();
    this.addedIds.add(id);
    if (collection === 'pantryItems') {
      editor.create(
        collection,
        buildPantryItem({ id, quantity: INITIAL_QUANTITY }),
      );
      this.expectedQuantities.set(id, INITIAL_QUANTITY);
      this.minimumQuantities.set(id, INITIAL_QUANTITY);
    } else if (collection === 'shoppingItems') {
      editor.create(collection, buildShoppingItem({ id }));
    } else {
      editor.create(collection, buildMealPlanEntry({ id }));
    }
  }

  private changeRecord(device: SimulatedDevice, step: Step) {
    const { collection, amount } = step;
    const id = this.pickRecordId(device, collection, step.recordIndex);
    if (!id) {
      return;
    }
    if (step.action === 'delete') {
      device.editor.delete(collection, id);
      this.deletedIds.add(id);
    } else if (collection === 'mealPlanEntries') {
      device.editor.update(collection, id, { servings: amount });
    } else {
      device.editor.update(collection, id, { name: `Food ${amount}` });
    }
  }

  private consumeItem(device: SimulatedDevice, step: Step) {
    const id = this.pickRecordId(device, 'pantryItems', step.recordIndex);
    if (!id) {
      return;
    }
    const undo =
      step.action === 'cook'
        ? cookWithItem(device, id, step.amount)
        : device.editor.consume(id, 'used', step.amount);
    addTo(this.expectedQuantities, id, -step.amount);
    addTo(this.minimumQuantities, id, -step.amount);
    this.undosByDevice.set(device, () => {
      undo();
      addTo(this.expectedQuantities, id, step.amount);
    });
  }

  /** Picks in the order of creation, which unlike the ids is the same in every run. */
  private pickRecordId(
    { editor }: SimulatedDevice,
    collection: Step['collection'],
    index: number,
  ) {
    const shownIds = [...this.addedIds].filter(id => {
      const record = editor.find(collection, id);
      return record && !isFinished(record);
    });
    return pick(shownIds, index);
  }
}

function cookWithItem(
  { editor }: SimulatedDevice,
  pantryItemId: string,
  quantity: number,
): Undo {
  const session = buildCookSession();
  const deductions = [{ pantryItemId, quantity, unit: 'pcs' as const }];
  editor.create('cookSessions', session);
  editor.confirmCookSession(session.id, deductions);
  return () => editor.undoCookSession(session.id, deductions);
}

function addTo(quantities: Map<string, number>, id: string, delta: number) {
  quantities.set(id, (quantities.get(id) ?? 0) + delta);
}
