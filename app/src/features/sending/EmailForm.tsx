import { LIMITS, correctField } from '@inyeon/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { ErrorNotice } from '../../ui/Notice';
import { useSnack } from '../../ui/useSnack';

interface EmailFormProps {
  send: (to: string) => Promise<unknown>;
  onSent: () => void;
  onCancel: () => void;
}

export function EmailForm({ send, onSent, onCancel }: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const snack = useSnack();
  const [typed, setTyped] = useState('');
  const [doubt, setDoubt] = useState<'invalid' | 'corrected' | null>(null);
  const mail = useMutation({
    mutationFn: send,
    onSuccess(_done, to) {
      onSent();
      snack.show({ title: t('send.emailed', { to }) });
    },
  });

  function submit(): void {
    const { value, valid, corrected, rest } = correctField('email', typed);
    if (!value || !valid || rest.includes('@')) return setDoubt('invalid');
    setTyped(value);
    // A guess could mail the card to a stranger, so the user sees it first.
    setDoubt(corrected ? 'corrected' : null);
    if (!corrected && !mail.isPending) mail.mutate(value);
  }

  return (
    <>
      <ErrorNotice error={mail.error} />
      <Field
        autoFocus
        label={t('send.recipient')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        maxLength={LIMITS.fieldLength}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setDoubt(null);
        }}
        onSubmitEditing={submit}
        {...(doubt === 'invalid' && { error: t('send.notAnAddress') })}
        {...(doubt === 'corrected' && { state: 'uncertain', hint: t('send.didYouMean') })}
      />
      <View className="flex-row gap-2">
        <Button kind="outline" label={t('send.otherWays')} className="flex-1" onPress={onCancel} />
        <Button label={t('send.sendEmail')} busy={mail.isPending} className="flex-1" onPress={submit} />
      </View>
    </>
  );
}
