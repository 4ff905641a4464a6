import NetInfo from '@react-native-community/netinfo';
import { Observable } from '../../utils/Observable';
import type { Connectivity } from '../device';

export function createNetInfoConnectivity(): Connectivity {
  // The default reachability test polls a third party's server; our own requests are the test.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnline = new Observable(true);
  NetInfo.addEventListener(({ isConnected }) =>
    isOnline.set(isConnected !== false),
  );
  return {
    isOnline: isOnline.get,
    subscribe: listener => isOnline.subscribe(() => listener(isOnline.get())),
  };
}
