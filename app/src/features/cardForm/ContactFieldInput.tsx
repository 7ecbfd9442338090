import { correctField, LIMITS } from '@inyeon/contract';
import type { ContactField, ContactFields, Reading } from '@inyeon/contract';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../ui/Field';
import type { FieldProps } from '../../ui/Field';
import { shownValue } from './cardValues';

const NUMBER = { inputMode: 'tel', format: 'phone' } as const;
const FORMATTED: Partial<
  Record<ContactField, { inputMode: 'tel' | 'email' | 'url'; format: 'phone' | 'email' | 'web' }>
> = {
  mobile: NUMBER,
  phone: NUMBER,
  fax: NUMBER,
  email: { inputMode: 'email', format: 'email' },
  web: { inputMode: 'url', format: 'web' },
};

interface ContactFieldInputProps extends Pick<FieldProps, 'className' | 'onSubmitEditing'> {
  name: ContactField;
  reading: Reading;
  onFocusChange?: (field: ContactField | null) => void;
}

/** One field of a person's details. Leaving it corrects what was typed, as recognition corrects what it read. */
export function ContactFieldInput({
  name,
  reading,
  onFocusChange,
  ...rest
}: ContactFieldInputProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<ContactFields, ContactField>({
    name,
    rules: { deps: name === 'companyName' ? 'name' : undefined },
  });
  const [typing, setTyping] = useState(false);
  const [correctedTo, setCorrectedTo] = useState<string>();
  const text = value ?? '';
  const { inputMode, format } = FORMATTED[name] ?? {};

  function leave(): void {
    const correction = correctField(name, text);
    const shown = shownValue(name, correction.value);
    // A leftover stays in sight, beside its value, until saving moves it to the memo.
    if (!correction.rest && shown !== text) onChange(shown);
    if (correction.corrected) setCorrectedTo(shown);
    setTyping(false);
    onBlur();
    onFocusChange?.(null);
  }

  function marks(): Pick<FieldProps, 'state' | 'hint' | 'error'> {
    if (error?.type === 'too_big') return { error: t('cardForm.tooLong', { limit: LIMITS.fieldLength }) };
    if (error) return { error: t('cardForm.nameRequired') };
    if (typing) return {};
    const { valid, rest: leftover } = correctField(name, text);
    const asRead = text === shownValue(name, reading.fields[name] ?? '');
    if (!valid && format) return { error: t(`cardForm.invalidHint.${format}`) };
    if (asRead && reading.unsure.includes(name))
      return { state: 'uncertain', hint: t('cardForm.unsureHint') };
    if (leftover) return { hint: t('cardForm.leftover', { text: leftover }) };
    return text === correctedTo || (asRead && reading.corrected.includes(name)) ? { state: 'corrected' } : {};
  }

  return (
    <Field
      ref={ref}
      label={t(`common.fields.${name}`)}
      value={text}
      inputMode={inputMode}
      autoCapitalize={inputMode ? 'none' : 'words'}
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onChangeText={(typed) => {
        setTyping(true);
        onChange(typed);
      }}
      onFocus={() => onFocusChange?.(name)}
      onBlur={leave}
      {...marks()}
      {...rest}
    />
  );
}
