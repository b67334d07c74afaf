import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../types';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  error: 'notificationError',
  selection: 'selection',
} as const;

export const haptics: Haptics = {
  trigger: (feedback) => trigger(FEEDBACK_TYPES[feedback]),
};
