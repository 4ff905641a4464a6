import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { DURATIONS_MS } from '../theme/motion';
import { ThemeScope } from '../theme/ThemeScope';
import { ErrorBoundary } from './ErrorBoundary';
import { LabelButton } from './LabelButton';
import { ListRow } from './ListRow';
import { OptionSheet } from './OptionSheet';
import { SwipeActionRow } from './SwipeActionRow';
import { useShowToast } from './ToastProvider';
import { UiProviders } from './UiProviders';

beforeEach(() => {
  jest.useFakeTimers();
});

function renderUi(element: ReactElement) {
  return render(element, { wrapper: UiProviders });
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('resolves a colour class from the nearest ThemeScope', () => {
  renderUi(
    <ThemeScope scheme="dark">
      <View testID="card" className="bg-accent" />
    </ThemeScope>,
  );

  expect(screen.getByTestId('card')).toHaveStyle({
    backgroundColor: 'rgba(240, 144, 95, 1)',
  });
});

it('ignores a press on a busy LabelButton', () => {
  const onPress = jest.fn();
  renderUi(<LabelButton label="Save" isBusy onPress={onPress} />);

  pressButton('Save');

  expect(onPress).not.toHaveBeenCalled();
});

it('searches the labels and details of an OptionSheet', () => {
  renderUi(
    <OptionSheet
      title="Currency"
      searchLabel="Search"
      options={[
        { value: 'EUR', label: 'Euro', detail: 'EUR' },
        { value: 'JPY', label: 'Yen', detail: 'JPY' },
      ]}
      onSelect={jest.fn()}
      onClose={jest.fn()}
    />,
  );

  fireEvent.changeText(screen.getByLabelText('Search'), ' jpy');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Yen, JPY');
});

describe('Toast', () => {
  function RemoveButton({ onUndo }: { onUndo(): void }) {
    const showToast = useShowToast();
    const action = { label: 'Undo', onPress: onUndo };
    return (
      <LabelButton
        label="Remove"
        onPress={() => showToast({ title: 'Removed', action })}
      />
    );
  }

  it('closes when its action runs, so the action runs once', () => {
    const onUndo = jest.fn();
    renderUi(<RemoveButton onUndo={onUndo} />);
    pressButton('Remove');

    pressButton('Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Removed')).toBeNull();
  });

  it('gives a second toast its full duration', () => {
    renderUi(<RemoveButton onUndo={jest.fn()} />);
    pressButton('Remove');
    act(() => jest.advanceTimersByTime(DURATIONS_MS.toast - 1));
    pressButton('Remove');

    act(() => jest.advanceTimersByTime(DURATIONS_MS.toast - 1));
    expect(screen.getByText('Removed')).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(1));
    expect(screen.queryByText('Removed')).toBeNull();
  });
});

describe('SwipeActionRow', () => {
  function buildRow(itemId: string, onPress = jest.fn()) {
    return (
      <SwipeActionRow
        itemId={itemId}
        actions={[{ label: 'Used', icon: Check, tone: 'success', onPress }]}
      >
        {actionProps => (
          <ListRow title="Milk" onPress={jest.fn()} {...actionProps} />
        )}
      </SwipeActionRow>
    );
  }

  async function swipeLeft(itemId: string) {
    await act(async () =>
      fireGestureHandler(getByGestureTestId(`swipe-${itemId}`), [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationX: -20 },
        { translationX: -80 },
        { state: State.END, translationX: -80, velocityX: -800 },
      ]),
    );
    await act(() => jest.advanceTimersByTimeAsync(DURATIONS_MS.enter));
  }

  it('reveals its actions on a swipe', async () => {
    const onPress = jest.fn();
    renderUi(buildRow('milk', onPress));

    await swipeLeft('milk');
    pressButton('Used');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('closes when a list recycles it for another item', async () => {
    renderUi(buildRow('milk'));
    await swipeLeft('milk');

    screen.rerender(buildRow('eggs'));

    expect(screen.queryByText('Used')).toBeNull();
  });

  it('offers its actions to screen readers', () => {
    const onPress = jest.fn();
    renderUi(buildRow('milk', onPress));

    fireEvent(screen.getByLabelText('Milk'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Used' },
    });

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

it('renders the children of an ErrorBoundary again after Try again', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function UnstableRow() {
    if (shouldThrow) {
      throw new Error('render failed');
    }
    return <ListRow title="Milk" />;
  }
  renderUi(
    <ErrorBoundary onError={jest.fn()}>
      <UnstableRow />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  pressButton('Try again');

  expect(screen.getByText('Milk')).toBeOnTheScreen();
  consoleError.mockRestore();
});
