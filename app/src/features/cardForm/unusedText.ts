import { CONTACT_FIELDS, correctField } from '@inyeon/contract';
import type { CardContent } from '@inyeon/contract';
import { shownValue, withLine } from './cardValues';
import type { TextField } from './cardValues';

/** Whether a line of the card has found its way into the form. */
export const isPlaced = (line: string, values: CardContent): boolean =>
  [values.memo, values.address].some((text) => text?.includes(line)) ||
  CONTACT_FIELDS.some((field) => values[field] === placeLine(line, field, '').value);

/** A field once a line is put in it. An address or a memo runs on; any other gives up what it held. */
export function placeLine(
  line: string,
  field: TextField,
  held: string,
): { value: string; displaced?: string } {
  if (field === 'memo') return { value: withLine(held, line) };
  if (field === 'address') return { value: `${held} ${line}`.trim() };
  const { value, rest } = correctField(field, line);
  return { value: rest ? line : shownValue(field, value), displaced: held || undefined };
}
