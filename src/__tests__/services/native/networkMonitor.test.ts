import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { networkMonitor } from '../../../services/native/networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('turns off the reachability request', () => {
  networkMonitor.subscribe(jest.fn());

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  networkMonitor.subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener.mock.calls).toEqual([[expectedValue]]);
});
