import { z } from 'zod';

const accepts = (schema: z.ZodType, value: unknown): boolean => schema.safeParse(value).success;

/**
 * Forms and typed clients send "" or null for what was not filled in, so a field that cannot hold one counts as
 * absent. A change is the exception: there it could mean "keep" or "clear", and is refused unless null clears it.
 */
export function withoutBlanks(schema: unknown, input: unknown, method = 'GET'): unknown {
  const fields = schema instanceof z.ZodOptional ? schema.unwrap() : schema;
  if (!(fields instanceof z.ZodObject) || typeof input !== 'object' || !input) return input;

  const meaning = ['PATCH', 'PUT'].includes(method) ? null : undefined;
  const settled = Object.entries<z.ZodType>(fields.shape).flatMap(([name, field]) => {
    const value: unknown = Reflect.get(input, name);
    if ((value !== '' && value !== null) || accepts(field, value)) return [];
    return accepts(field, meaning) ? [[name, meaning]] : [];
  });
  return settled.length > 0 ? { ...input, ...Object.fromEntries(settled) } : input;
}
