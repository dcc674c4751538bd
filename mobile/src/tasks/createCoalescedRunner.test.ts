import { createCoalescedRunner } from './createCoalescedRunner';

test('requests in one event share a run', async () => {
  const job = jest.fn(async () => {});
  const runner = createCoalescedRunner(job, () => {});

  await Promise.all([runner.requestRun(), runner.requestRun()]);

  expect(job).toHaveBeenCalledTimes(1);
});

test('a run does not start within the event that requests it', async () => {
  const job = jest.fn(async () => {});
  const runner = createCoalescedRunner(job, () => {});

  const run = runner.requestRun();
  await Promise.resolve();

  expect(job).toHaveBeenCalledTimes(0);
  await run;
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

test('a rejection goes to onError', async () => {
  const error = new Error('The job failed.');
  const onError = jest.fn();

  await createCoalescedRunner(() => Promise.reject(error), onError).requestRun();

  expect(onError.mock.calls).toEqual([[error]]);
});

test('a request after a rejection runs', async () => {
  const job = jest.fn().mockRejectedValueOnce(new Error('The job failed.'));
  const runner = createCoalescedRunner(job, () => {});
  await runner.requestRun();

  await runner.requestRun();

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
