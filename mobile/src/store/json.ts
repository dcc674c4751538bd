/** Returns the parsed `text`, or `undefined` when it is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Compares two values as JSON: the order of keys and `undefined` fields make no difference. */
export function isSameJson(first: unknown, second: unknown): boolean {
  if (first === second || !isObject(first) || !isObject(second)) {
    return first === second;
  }
  return (
    Array.isArray(first) === Array.isArray(second) &&
    Object.keys(first).every(key => isSameJson(first[key], second[key])) &&
    Object.keys(second).every(key => key in first || second[key] === undefined)
  );
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
