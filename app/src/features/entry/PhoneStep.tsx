import { ApiError, isApiError } from '@inyeon/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/useErrorText';
import { useServices } from '../../services/services';
import { useSessionState } from '../../services/session/useSession';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { ErrorNotice } from '../../ui/Notice';
import { EntryScreen } from './EntryScreen';
import { useProgress, useSendCode } from './progress';

export function PhoneStep(): ReactNode {
  const { t } = useTranslation();
  const describe = useErrorText();
  const { EntryAid } = useServices();
  const { ending } = useSessionState();
  const [{ phone }, setProgress] = useProgress();
  const { mutate: sendCode, error, isPending, reset } = useSendCode();
  const mistyped = isApiError(error, 'invalid_phone', 'invalid_input');

  function submit(): void {
    if (!isPending) sendCode(phone);
  }

  return (
    <EntryScreen
      step="phone"
      heading={t('entry.phone.heading')}
      text={t('entry.phone.text')}
      actions={<Button label={t('entry.phone.submit')} busy={isPending} onPress={submit} />}
    >
      {ending === 'suspended' && <ErrorNotice error={new ApiError('suspended')} />}
      {ending === 'expired' && <ErrorNotice error={new ApiError('unauthenticated')} />}
      <Field
        label={t('entry.phone.label')}
        placeholder="010-1234-5678"
        inputMode="tel"
        autoComplete="tel"
        value={phone}
        error={mistyped ? describe(error).sentence : undefined}
        onChangeText={(text) => {
          setProgress({ phone: text });
          if (error) reset();
        }}
        onSubmitEditing={submit}
      />
      {!mistyped && <ErrorNotice error={error} />}
      {EntryAid && <EntryAid phone={null} onAnswer={sendCode} />}
    </EntryScreen>
  );
}
