import { createCoalescedRunner } from './createCoalescedRunner';

test('requests in one event share a run, which starts after that event', async () => {
  const job = jest.fn(async () => {});
  const runner = createCoalescedRunner(job, () => {});

  void runner.requestRun();
  const run = runner.requestRun();
  await Promise.resolve();
  expect(job).toHaveBeenCalledTimes(0);
  await run;

  expect(job).toHaveBeenCalledTimes(1);
});

test('requests during a run cause one further run, after it', async () => {
  const events = [];
  const runner = createCoalescedRunner(
    async () => {
      events.push('start');
      if (events.length === 1) {
        void runner.requestRun();
        void runner.requestRun();
      }
      await new Promise(resolve => setTimeout(resolve, 5));
      events.push('end');
    },
    () => {},
  );

  await runner.requestRun();
  await runner.requestRun();

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a rejection goes to onError, and the next request runs', async () => {
  const error = new Error('The job failed.');
  const job = jest.fn().mockRejectedValueOnce(error);
  const onError = jest.fn();
  const runner = createCoalescedRunner(job, onError);

  await runner.requestRun();
  await runner.requestRun();

  expect(onError.mock.calls).toEqual([[error]]);
  expect(job).toHaveBeenCalledTimes(2);
});

test('cancelRun drops the requested run', async () => {
  const job = jest.fn(async () => {});
  const runner = createCoalescedRunner(job, () => {});

  const run = runner.requestRun();
  runner.cancelRun();
  await run;

  expect(job).toHaveBeenCalledTimes(0);
});
