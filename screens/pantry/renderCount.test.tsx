import { fireEvent, screen } from '@testing-library/react-native';
import { type ComponentProps, Profiler } from 'react';
import {
  advanceTime,
  buildPantryItem,
  MemoryServer,
  renderScreen,
} from '../../dev/testing';
import { Catalogue } from '../../utils/Catalogue';
import { PantryScreen } from './PantryScreen';

const items = Array.from({ length: 2000 }, (_value, index) =>
  buildPantryItem({ name: `Food ${String(index).padStart(4, '0')}` }),
);

const onCommit = jest.fn();

function ProfiledPantry(props: ComponentProps<typeof PantryScreen>) {
  return (
    <Profiler id="pantry" onRender={onCommit}>
      <PantryScreen {...props} />
    </Profiler>
  );
}

function renderLargePantry() {
  const server = new MemoryServer();
  server.database.putRecords('pantryItems', items);
  return renderScreen('Pantry', ProfiledPantry, { server });
}

/** A row looks up its icon once in each render. */
function trackRenderedRows() {
  const lookup = jest.spyOn(Catalogue.prototype, 'get');
  return () =>
    new Set(lookup.mock.calls.map(([canonicalName]) => canonicalName));
}

afterEach(() => jest.restoreAllMocks());

describe('with 2,000 items', () => {
  it('paints from the cache before any request returns', async () => {
    const { server, device } = await renderLargePantry();
    screen.unmount();
    device.httpAdapter = () => new Promise(() => {});

    await renderScreen('Pantry', PantryScreen, { server, device });

    expect(screen.getByText('All 2000')).toBeOnTheScreen();
    expect(screen.getByText('Food 0000')).toBeOnTheScreen();
  });

  it('re-renders only the row that the user edited', async () => {
    await renderLargePantry();
    fireEvent.press(screen.getByText('Food 0003'));
    const listRenderedRows = trackRenderedRows();

    fireEvent.press(screen.getByLabelText('Opened'));
    await advanceTime();

    expect(listRenderedRows()).toEqual(new Set(['food 0003']));
  });

  it('re-renders only the row that another phone edited', async () => {
    const { server } = await renderLargePantry();
    const listRenderedRows = trackRenderedRows();

    server.database.putRecords(
      'pantryItems',
      items.slice(3, 4).map(item => ({ ...item, quantity: 2 })),
    );
    await advanceTime(3000);

    expect(listRenderedRows()).toEqual(new Set(['food 0003']));
  });

  it('neither renders nor writes on an idle poll', async () => {
    const { server, device } = await renderLargePantry();
    await advanceTime(1000);
    const pollCount = server.listRequests('get', '/sync').length;
    const setItem = jest.spyOn(device.keyValueStore, 'setItem');
    const removeItem = jest.spyOn(device.keyValueStore, 'removeItem');
    onCommit.mockClear();

    await advanceTime(9000);

    expect(server.listRequests('get', '/sync')).toHaveLength(pollCount + 3);
    expect(onCommit).not.toHaveBeenCalled();
    expect(setItem).not.toHaveBeenCalled();
    expect(removeItem).not.toHaveBeenCalled();
  });
});
