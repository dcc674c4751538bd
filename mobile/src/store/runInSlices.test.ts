import { runInSlices } from './runInSlices';

afterEach(() => jest.useRealTimers());

test('progress is reported whenever a time slice has elapsed', async () => {
  jest.useFakeTimers();
  function* runSlowSteps() {
    for (const fraction of [0.2, 0.4, 0.6, 0.8]) {
      jest.setSystemTime(Date.now() + 7);
      yield fraction;
    }
    return 'done';
  }
  const fractions = [];

  const result = runInSlices(runSlowSteps(), fraction => fractions.push(fraction));
  await jest.runAllTimersAsync();

  await expect(result).resolves.toBe('done');
  expect(fractions).toEqual([0.4, 0.8]);
});
