import { trigger } from 'react-native-haptic-feedback';
import { haptics } from '../../../services/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
  ['selection', 'selection'],
] as const)('plays %s as %s, subject to the system setting', (feedback, expectedType) => {
  haptics.trigger(feedback);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
