/** Runs `operation` after all earlier ones have settled, and returns its result. */
export type Enqueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): Enqueue {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  };
}
