import { CONTACT_FIELDS } from '@inyeon/contract';
import type { ContactField } from '@inyeon/contract';
import { z } from 'zod';
import { useStoredState } from '../../services/storage/hooks';

const STORED = {
  key: 'fieldsToSend',
  schema: z.object({ fields: z.array(z.enum(CONTACT_FIELDS)) }),
  initial: { fields: [...CONTACT_FIELDS] },
};

/** The fields that go out with a card. The choice is remembered from one card to the next. */
export function useChosenFields(): [
  chosen: ContactField[],
  choose: (field: ContactField, send: boolean) => void,
] {
  const [{ fields }, store] = useStoredState(STORED);
  return [
    fields,
    (field, send) =>
      store({ fields: CONTACT_FIELDS.filter((each) => (each === field ? send : fields.includes(each))) }),
  ];
}
