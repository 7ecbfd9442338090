import { CONTACT_FIELDS, EMPTY_READING } from '@inyeon/contract';
import type { CardContent, ContactField, Reading } from '@inyeon/contract';
import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { useIsWide } from '../../theme/useLayout';
import { TEXT_FIELDS } from './cardValues';
import { ContactFieldInput } from './ContactFieldInput';

const PAIRS: ContactField[][] = [
  ['name', 'companyName'],
  ['dept', 'title'],
];

/** In Latin letters, of which a Hangul syllable is as wide as two. */
const HALF_ROW = { phone: 19, wide: 28 };
const widthOf = (text?: string | null): number => (text ?? '').replace(/[^ -~]/g, '  ').length;

interface ContactFieldsProps {
  /** Marks what recognition was unsure of, or corrected. */
  reading?: Reading;
  onFocusChange?: (field: ContactField | null) => void;
}

/** A person's ten fields, for the form of the surrounding `FormProvider`. */
export function ContactFields({ reading = EMPTY_READING, onFocusChange }: ContactFieldsProps): ReactNode {
  const { setFocus } = useFormContext<CardContent>();
  const { defaultValues } = useFormState<CardContent>();
  const room = (useIsWide() ? HALF_ROW.wide : HALF_ROW.phone) / useWindowDimensions().fontScale;
  // Decided by the starting values, so that typing never moves a field.
  const fitsHalf = (field: ContactField): boolean =>
    !reading.unsure.includes(field) &&
    !reading.corrected.includes(field) &&
    widthOf(defaultValues?.[field]) <= room;
  const halves = PAIRS.filter((pair) => pair.every(fitsHalf)).flat();

  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-2.5">
      {CONTACT_FIELDS.map((name, place) => (
        <ContactFieldInput
          key={name}
          name={name}
          reading={reading}
          className={halves.includes(name) ? 'w-2/5 grow' : 'w-full'}
          onFocusChange={onFocusChange}
          onSubmitEditing={() => setFocus(TEXT_FIELDS[place + 1] ?? name)}
        />
      ))}
    </View>
  );
}
