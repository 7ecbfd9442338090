import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError, LIMITS, NewAffiliate, parseBizNo } from '@inyeon/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/useErrorText';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Sheet } from '../../ui/Sheet';
import type { SheetProps } from '../../ui/Sheet';
import { useAdminChange } from '../admin/useAdminChange';

const CheckedAffiliate = NewAffiliate.refine(({ bizNo }) => parseBizNo(bizNo), { path: ['bizNo'] });

export function NewAffiliateSheet(sheet: Pick<SheetProps, 'open' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const describe = useErrorText();
  const {
    control,
    formState: { errors },
    handleSubmit,
    reset,
  } = useForm({ resolver: zodResolver(CheckedAffiliate), defaultValues: { bizNo: '', name: '' } });
  const { mutate, isPending } = useAdminChange((client, values: NewAffiliate) =>
    client.group.createAffiliate(values),
  );

  function finish(): void {
    sheet.onClose();
    reset();
  }

  const save = handleSubmit((values) => mutate(values, { onSuccess: finish }));
  return (
    <Sheet
      {...sheet}
      title={t('admin.group.add')}
      footer={<Button label={t('common.save')} busy={isPending} onPress={() => save()} />}
    >
      <FormField
        control={control}
        name="name"
        label={t('admin.design.name')}
        maxLength={LIMITS.fieldLength}
        error={errors.name && t('common.required')}
      />
      <FormField
        control={control}
        name="bizNo"
        label={t('entry.company.bizNo')}
        hint={t('admin.group.bizNoHint')}
        error={errors.bizNo && describe(new ApiError('invalid_biz_no')).sentence}
        inputMode="numeric"
      />
    </Sheet>
  );
}
