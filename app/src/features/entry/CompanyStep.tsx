import { ApiError, LIMITS, formatBizNo, isApiError, parseBizNo } from '@inyeon/contract';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/useErrorText';
import { useSession } from '../../services/session/useSession';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { ErrorNotice } from '../../ui/Notice';
import { AccountLinks } from './AccountLinks';
import { EntryScreen } from './EntryScreen';
import { PROGRESS, useProgress } from './progress';

const isAboutNumber = (error: unknown): boolean =>
  isApiError(error, 'business_not_active', 'business_not_registered');

const CREATING = { hint: 'entry.company.isNew', action: 'entry.company.create' } as const;
const JOINING = { hint: 'entry.company.exists', action: 'entry.company.ask' } as const;

export function CompanyStep({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation();
  const describe = useErrorText();
  const session = useSession();
  const [{ api }] = useState(() => session.connect());
  const [{ company: typed }, setProgress] = useProgress();
  const { control, handleSubmit, setError, setFocus, setValue, subscribe } = useForm({
    defaultValues: typed,
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => setProgress({ company: { ...values } }),
      }),
    [subscribe, setProgress],
  );

  const bizNo = parseBizNo(typed.bizNo);
  const { data: found } = useQuery(
    api.membership.lookUp.queryOptions({ input: bizNo ? { bizNo } : skipToken }),
  );
  const wording = found && (found.isNew ? CREATING : JOINING);

  const join = useMutation(
    api.membership.join.mutationOptions({
      onSuccess(me) {
        setProgress(PROGRESS.initial);
        session.adopt(me);
      },
      onError(error) {
        if (isAboutNumber(error)) setError('bizNo', { message: describe(error).sentence });
      },
    }),
  );
  const submit = handleSubmit((values) => join.mutate(values));

  return (
    <EntryScreen
      step="company"
      phone={phone}
      heading={t('entry.company.heading')}
      text={t('entry.company.text')}
      actions={
        <>
          <Button label={t(wording?.action ?? 'common.next')} busy={join.isPending} onPress={submit} />
          <AccountLinks />
        </>
      }
    >
      <FormField
        control={control}
        name="bizNo"
        rules={{
          validate: (text) => !!parseBizNo(text) || describe(new ApiError('invalid_biz_no')).sentence,
        }}
        label={t('entry.company.bizNo')}
        hint={wording && t(wording.hint)}
        placeholder="000-00-00000"
        inputMode="numeric"
        autoFocus
        onChangeText={(text) => parseBizNo(text) && setValue('bizNo', formatBizNo(text))}
        onSubmitEditing={() => setFocus('name')}
      />
      <FormField
        control={control}
        name="name"
        rules={{ validate: (text) => text.trim() !== '' || t('entry.company.nameRequired') }}
        label={t('entry.company.name')}
        autoComplete="name"
        maxLength={LIMITS.fieldLength}
        onSubmitEditing={() => (found?.isNew ? setFocus('companyName') : submit())}
      />
      {found?.isNew && (
        <FormField
          control={control}
          name="companyName"
          label={t('entry.company.companyName')}
          hint={t('entry.company.companyNameHint')}
          placeholder={typed.name}
          maxLength={LIMITS.fieldLength}
          onSubmitEditing={() => submit()}
        />
      )}
      {!isAboutNumber(join.error) && <ErrorNotice error={join.error} />}
    </EntryScreen>
  );
}
