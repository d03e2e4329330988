/** Finds each answer once, for long runs of input that are mostly repeats. */
export function remembering<Key, Value>(find: (key: Key) => Value) {
  const known = new Map<Key, Value>();
  return (key: Key) => {
    if (!known.has(key)) known.set(key, find(key));
    return known.get(key) as Value;
  };
}
