import { zodResolver } from '@hookform/resolvers/zod';
import { ADD_ON_FAULTS, AddOnInput, LIMITS, LINK_FIELDS } from '@inyeon/contract';
import type { LinkField, AddOn } from '@inyeon/contract';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '../../../ui/Button';
import { FormField } from '../../../ui/FormField';
import { Sheet } from '../../../ui/Sheet';
import type { SheetProps } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { useAdminChange } from '../useAdminChange';
import { ImageRow } from './ImageRow';

const BLANK: z.input<typeof AddOnInput> = {
  label: '',
  iconUrl: null,
  deepLink: '',
  iosStoreUrl: '',
  androidStoreUrl: '',
  webUrl: '',
};

const EXAMPLES: Record<LinkField, string> = {
  deepLink: 'myapp://',
  iosStoreUrl: 'https://apps.apple.com/…',
  androidStoreUrl: 'https://play.google.com/…',
  webUrl: 'https://…',
};

/** Adds a store app or web page, or edits `tile`. */
export function OutsideTileSheet({
  tile,
  open,
  onClose,
}: Pick<SheetProps, 'open' | 'onClose'> & { tile?: AddOn }): ReactNode {
  const { t } = useTranslation();
  // What was typed outlasts closing the sheet, until it is saved or another tile is opened.
  const { control, formState, handleSubmit, reset, setValue } = useForm<typeof BLANK, unknown, AddOnInput>({
    resolver: zodResolver(AddOnInput),
    values: tile ?? BLANK,
  });
  const iconUrl = useWatch({ control, name: 'iconUrl' });
  const { mutate, isPending } = useAdminChange((client, values: AddOnInput) =>
    tile ? client.addOns.replace({ ...values, id: tile.id }) : client.addOns.create(values),
  );

  function finish(): void {
    onClose();
    if (!tile) reset(BLANK);
  }

  function errorOf(field: LinkField): string | undefined {
    const error = formState.errors[field];
    return (
      error &&
      t(error.message === ADD_ON_FAULTS.noLink ? 'addOns.noLink' : 'addOns.badLink', {
        example: EXAMPLES[field],
      })
    );
  }

  const save = handleSubmit((values) => mutate(values, { onSuccess: finish }));
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('addOns.addOutside')}
      footer={<Button label={t('common.save')} busy={isPending} onPress={() => save()} />}
    >
      <FormField
        control={control}
        name="label"
        label={t('addOns.label')}
        maxLength={LIMITS.fieldLength}
        error={formState.errors.label && t('common.required')}
      />
      <Text variant="meta" tone="fg-soft">
        {t('addOns.howItOpens')}
      </Text>
      {LINK_FIELDS.map((field) => (
        <FormField
          key={field}
          control={control}
          name={field}
          rules={{ deps: 'webUrl' }}
          label={t(`addOns.links.${field}`)}
          placeholder={EXAMPLES[field]}
          error={errorOf(field)}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ))}
      <ImageRow
        label={t('addOns.icon')}
        hint={t('admin.design.square')}
        path={iconUrl ?? null}
        onChange={(path) => setValue('iconUrl', path)}
      />
    </Sheet>
  );
}
