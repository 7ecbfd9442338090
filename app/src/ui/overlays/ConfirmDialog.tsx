import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../Button';
import { Heading, Text } from '../Text';
import { DialogFrame } from './DialogFrame';
import { Layer } from './Layer';
import type { Question } from './overlayStore';

export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel,
  danger,
  answer,
}: Question & { answer: (confirmed: boolean) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Layer label={title} onClose={() => answer(false)}>
      <DialogFrame className="max-w-sm gap-5 p-5">
        <ScrollView contentContainerClassName="gap-2">
          <Heading>{title}</Heading>
          {!!text && (
            <Text variant="sub" tone="fg-soft">
              {text}
            </Text>
          )}
        </ScrollView>
        <View className="flex-row flex-wrap gap-2">
          <Button
            kind="outline"
            label={cancelLabel ?? t('common.cancel')}
            className="min-w-[45%] grow"
            onPress={() => answer(false)}
          />
          <Button
            kind={danger ? 'danger' : 'solid'}
            label={confirmLabel}
            className="min-w-[45%] grow"
            onPress={() => answer(true)}
          />
        </View>
      </DialogFrame>
    </Layer>
  );
}
