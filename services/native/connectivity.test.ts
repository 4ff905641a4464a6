import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetInfoConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function emitState(isConnected: boolean | null) {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  listener?.({ isConnected } as NetInfoState);
}

it('counts an unknown state as online', () => {
  const connectivity = createNetInfoConnectivity();

  emitState(null);

  expect(connectivity.isOnline()).toBe(true);
});

it('notifies a subscriber only of changes', () => {
  const listener = jest.fn();
  createNetInfoConnectivity().subscribe(listener);

  [true, false, false, true].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
