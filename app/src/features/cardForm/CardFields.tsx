import { LIMITS } from '@inyeon/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { Controller, FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsWide } from '../../theme/useLayout';
import { FormField } from '../../ui/FormField';
import { Notice } from '../../ui/Notice';
import { ContactFields } from './ContactFields';
import { TagsField } from './TagsField';
import { UnusedLines } from './UnusedLines';
import type { CardForm } from './useCardForm';

/** On a phone these start out of sight, where their marks could be missed. */
const LOWER_FIELDS = ['phone', 'fax', 'address', 'web'] as const;

/** All that can be typed on a card. */
export function CardFields({
  form,
  ...contact
}: { form: CardForm } & ComponentProps<typeof ContactFields>): ReactNode {
  const { t } = useTranslation();
  const { control } = form.fields;
  const { errors } = useFormState({ control, name: 'memo' });
  const doubts = useIsWide() ? [] : LOWER_FIELDS.filter((field) => contact.reading?.unsure.includes(field));
  const [firstDoubt] = doubts;
  return (
    <FormProvider {...form.fields}>
      {form.isRestored && (
        <Notice
          text={t('cardForm.draftRestored')}
          action={{ label: t('common.undo'), onPress: form.undoChanges }}
        />
      )}
      {firstDoubt && (
        <Notice
          icon={TriangleAlert}
          title={t('common.uncertain')}
          text={doubts.map((field) => t(`common.fields.${field}`)).join(', ')}
          action={{ label: t('cardForm.view'), onPress: () => form.fields.setFocus(firstDoubt) }}
        />
      )}
      <ContactFields {...contact} />
      {contact.reading && <UnusedLines lines={contact.reading.unusedLines} />}
      <FormField
        control={control}
        name="memo"
        multiline
        label={t('common.fields.memo')}
        placeholder={t('cardForm.memoPlaceholder')}
        error={errors.memo && t('cardForm.tooLong', { limit: LIMITS.longTextLength })}
      />
      <Controller
        control={control}
        name="tags"
        render={({ field: { ref, value, onChange } }) => (
          <TagsField ref={ref} value={value ?? []} onChange={onChange} />
        )}
      />
    </FormProvider>
  );
}
