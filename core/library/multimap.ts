export type Multimap<Key, Value> = Map<Key, Value[]>;

export function appendValue<Key, Value>(
  multimap: Multimap<Key, Value>,
  key: Key,
  value: Value,
): void {
  const values = multimap.get(key);
  if (values === undefined) multimap.set(key, [value]);
  else values.push(value);
}

/** Map.groupBy, which Hermes lacks. */
export function groupValues<Key, Value>(
  values: readonly Value[],
  getKey: (value: Value) => Key,
): Multimap<Key, Value> {
  const multimap: Multimap<Key, Value> = new Map();
  for (const value of values) appendValue(multimap, getKey(value), value);
  return multimap;
}
