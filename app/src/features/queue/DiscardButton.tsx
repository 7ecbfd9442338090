import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/useConfirm';
import { useSnack } from '../../ui/useSnack';

interface DiscardButtonProps {
  name: string;
  /** What will be lost. */
  warning: string;
  onDiscard: () => void;
}

export function DiscardButton({ name, warning, onDiscard }: DiscardButtonProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const snack = useSnack();
  const label = t('capture.queue.discard');

  async function ask(): Promise<void> {
    const title = t('capture.queue.discardTitle', { name });
    if (await confirm({ title, text: warning, confirmLabel: label, danger: true })) onDiscard();
  }

  return (
    <Button
      small
      kind="danger"
      label={label}
      aria-label={t('capture.queue.discardNamed', { name })}
      onPress={() => ask().catch(snack.error)}
    />
  );
}
