interface Cache<Key, Result> {
  get: (key: Key) => Result | undefined;
  set: (key: Key, result: Result) => unknown;
}

function memoizeWithCache<Key, Result>(
  cache: Cache<Key, Result>,
  compute: (key: Key) => Result,
): (key: Key) => Result {
  return (key) => {
    const cachedResult = cache.get(key);
    if (cachedResult !== undefined) return cachedResult;
    const result = compute(key);
    cache.set(key, result);
    return result;
  };
}

/** Caches every result for as long as the returned function lives. */
export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  return memoizeWithCache(new Map<string, Result>(), compute);
}

/** Caches a result for as long as its argument lives. The argument must be immutable. */
export function memoizeByIdentity<Key extends object, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  return memoizeWithCache(new WeakMap<Key, Result>(), compute);
}
