/** The value of a context that has no default. */
export function provided<Value>(value: Value | null): Value {
  if (value === null) throw new Error('A hook was used outside its provider');
  return value;
}
