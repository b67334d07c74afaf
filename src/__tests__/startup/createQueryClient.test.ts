import { MutationObserver } from '@tanstack/react-query';
import { createQueryClient } from '../../startup/createQueryClient';

it('does not poll a pending mutation that has lost its observer', async () => {
  jest.useFakeTimers();
  const observer = new MutationObserver(createQueryClient(), {
    mutationFn: () => new Promise(() => undefined),
  });
  void observer.mutate();
  observer.reset();
  await jest.advanceTimersByTimeAsync(10);
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

  await jest.advanceTimersByTimeAsync(1_000);

  expect(setTimeoutSpy).toHaveBeenCalledTimes(0);
});
