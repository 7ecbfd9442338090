/** A tick on a group: it takes the whole group out if all of it is chosen, and otherwise puts all of it in. */
export function toggled(chosen: ReadonlySet<string>, ids: readonly string[]): ReadonlySet<string> {
  if (!ids.every((id) => chosen.has(id))) return new Set([...chosen, ...ids]);
  const rest = new Set(chosen);
  for (const id of ids) rest.delete(id);
  return rest;
}
