export interface RecordedCall<Service> {
  method: keyof Service;
  args: unknown[];
}

export interface CallRecorder<Service> {
  /** Every call so far, oldest first, including the calls that failed. */
  calls: RecordedCall<Service>[];
  /** Makes `method` reject from now on; with `matchesArgs`, only for the arguments it accepts. */
  fail(method: keyof Service, matchesArgs?: (args: unknown[]) => boolean): void;
  stopFailing(): void;
}

type AsyncMethods<Service> = Record<keyof Service, (...args: never[]) => Promise<unknown>>;

/** Wraps the asynchronous methods of `service`, so that a test can read their calls and fail them. */
export function recordCalls<Service extends AsyncMethods<Service>>(
  service: Service,
): Service & CallRecorder<Service> {
  const calls: RecordedCall<Service>[] = [];
  const failures = new Map<keyof Service, (args: unknown[]) => boolean>();

  function wrapMethod(method: keyof Service): (...args: never[]) => Promise<unknown> {
    return async (...args) => {
      calls.push({ method, args });
      if (failures.get(method)?.(args)) {
        throw new Error(`The fake's method "${String(method)}" is set to fail.`);
      }
      return service[method](...args);
    };
  }

  const methods = Object.keys(service) as (keyof Service)[];
  return {
    ...(Object.fromEntries(methods.map(method => [method, wrapMethod(method)])) as Service),
    calls,
    fail: (method, matchesArgs = () => true) => failures.set(method, matchesArgs),
    stopFailing: () => failures.clear(),
  };
}
