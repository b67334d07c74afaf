import { I18nManager } from 'react-native';
import Restart from 'react-native-restart';
import { layoutDirection } from '../../../services/native/layoutDirection';

jest.mock('react-native-restart', () => ({ restart: jest.fn() }));

it.each([true, false])('passes %s to both allowRTL and forceRTL', (isRtl) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  layoutDirection.setRtl(isRtl);

  expect(allowRtl).toHaveBeenLastCalledWith(isRtl);
  expect(forceRtl).toHaveBeenLastCalledWith(isRtl);
});

it('defers the restart so that Android can store the direction', () => {
  jest.useFakeTimers();

  layoutDirection.restartApp();
  expect(Restart.restart).not.toHaveBeenCalled();
  jest.runAllTimers();

  expect(Restart.restart).toHaveBeenCalledTimes(1);
});
