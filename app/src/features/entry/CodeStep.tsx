import { ApiError, CODE_LENGTH, formatPhone, isApiError } from '@inyeon/contract';
import { useMutation } from '@tanstack/react-query';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorText } from '../../i18n/useErrorText';
import { useServices } from '../../services/services';
import { useSession } from '../../services/session/useSession';
import { Button } from '../../ui/Button';
import { haptic } from '../../ui/haptics';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TextLink } from '../../ui/TextLink';
import { useSnack } from '../../ui/useSnack';
import { CodeInput } from './CodeInput';
import { EntryScreen } from './EntryScreen';
import { PROGRESS, useProgress, useSendCode } from './progress';
import type { SentCode } from './progress';

function useSecondsUntil(moment: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.round((moment - now) / 1000));
}

const asClock = (seconds: number): string =>
  [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, '0')).join(':');

function whySpent(secondsLeft: number, attemptsLeft: number): ApiError | null {
  if (attemptsLeft === 0) return new ApiError('too_many_attempts');
  return secondsLeft === 0 ? new ApiError('code_expired') : null;
}

export function CodeStep({ sent }: { sent: SentCode }): ReactNode {
  const { phone, expiresAt, attemptsLeft } = sent;
  const { t } = useTranslation();
  const describe = useErrorText();
  const snack = useSnack();
  const session = useSession();
  const { EntryAid } = useServices();
  const [, setProgress] = useProgress();
  const [code, setCode] = useState('');
  const secondsLeft = useSecondsUntil(expiresAt);
  const sendCode = useSendCode();

  const verify = useMutation({
    mutationFn: (digits: string) => session.verify(phone, digits),
    onSuccess: () => setProgress(PROGRESS.initial),
    onError(error) {
      haptic('error');
      if (!isApiError(error, 'wrong_code')) return;
      setCode('');
      setProgress({ sent: { ...sent, attemptsLeft: error.data.attemptsLeft ?? 0 } });
    },
  });

  function enter(digits: string): void {
    if (verify.isPending) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) verify.mutate(digits);
  }

  function resend(): void {
    sendCode.mutateAsync(phone).then(() => snack.show({ title: t('entry.code.resent') }), snack.error);
  }

  const spent = whySpent(secondsLeft, attemptsLeft);
  const error = spent ?? verify.error;
  return (
    <EntryScreen
      step="code"
      phone={phone}
      heading={t('entry.code.heading')}
      text={t('entry.code.text', { phone: formatPhone(phone) })}
      onBack={() => setProgress({ sent: null })}
      actions={
        <Button
          label={t('common.confirm')}
          disabled={code.length < CODE_LENGTH}
          busy={verify.isPending}
          onPress={() => enter(code)}
        />
      }
    >
      <View>
        <CodeInput value={code} invalid={!!error} onChange={enter} />
        <View className="flex-row items-center gap-1.5">
          <Icon icon={Timer} size={15} tone="plum" />
          <Text mono role="timer" variant="sub" tone="plum">
            {asClock(spent ? 0 : secondsLeft)}
          </Text>
          <Text variant="sub" tone="fg-soft" className="flex-1">
            {!spent && `· ${t('entry.code.attemptsLeft', { attemptsLeft })}`}
          </Text>
          <TextLink
            variant="sub"
            label={t('entry.code.resend')}
            disabled={sendCode.isPending}
            onPress={resend}
          />
        </View>
        {error && (
          <Text role="alert" variant="small" weight={400} tone="bad">
            {describe(error).sentence}
          </Text>
        )}
      </View>
      {EntryAid && <EntryAid phone={phone} onAnswer={enter} />}
    </EntryScreen>
  );
}
