import { CONTACT_FIELDS, fieldsToSend } from '@inyeon/contract';
import type { ContactFields } from '@inyeon/contract';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox } from '../../ui/Checkbox';
import { useChosenFields } from './useChosenFields';

/** A checkbox for each field that the card has. What the card is called always goes. */
export function FieldChoice({ contact }: { contact: ContactFields }): ReactNode {
  const { t, i18n } = useTranslation();
  const [chosen, choose] = useChosenFields();
  const always = fieldsToSend(contact, []);
  return (
    <View role="group" aria-label={t('send.fields')} className="flex-row flex-wrap">
      {CONTACT_FIELDS.filter((field) => contact[field]).map((field) => (
        <Checkbox
          key={field}
          label={t(`common.fields.${field}`)}
          checked={field in always || chosen.includes(field)}
          disabled={field in always}
          onChange={(send) => choose(field, send)}
          className={clsx('pr-2', i18n.language === 'ko' ? 'min-w-[33%]' : 'min-w-[50%]')}
        />
      ))}
    </View>
  );
}
