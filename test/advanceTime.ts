import { act } from '@testing-library/react-native';

/** Runs the fake timers that are due within `durationMs`, and the updates that they cause. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
