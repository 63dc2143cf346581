/** Returns the value of `key` in `map`. If it is absent, stores and returns the result of createValue. */
export function getOrCreateValue<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: (key: Key) => Value,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue(key);
    map.set(key, value);
  }
  return value;
}
