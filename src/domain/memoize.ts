/** Caches the results of `compute`. Pass a `WeakMap` as `cache` where the function outlives its arguments. */
export function memoizeFunction<Key, Value>(
  compute: (key: Key) => Value,
  cache: { get(key: Key): NoInfer<Value> | undefined; set(key: Key, value: Value): unknown } = new Map(),
): (key: Key) => Value {
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) cache.set(key, (value = compute(key)));
    return value;
  };
}
