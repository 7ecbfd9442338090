import { LIMITS, RequiredText } from '@inyeon/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';
import type { SheetProps } from '../../ui/Sheet';
import { usePendingChoice } from '../sharing/usePendingChoice';

interface NameSheetProps extends Pick<SheetProps, 'open' | 'title' | 'onClose'> {
  label: string;
  hint?: string;
  value?: string;
  /** The sheet closes once this resolves; a refusal leaves the typed name in place. */
  onSave: (name: string) => Promise<unknown>;
}

/** Asks for one name. */
export function NameSheet({ label, hint, value = '', onSave, ...sheet }: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = usePendingChoice(sheet.open, value);
  const name = RequiredText.safeParse(typed).data;
  const { mutate, isPending } = useMutation({
    mutationFn: (chosen: string) => onSave(chosen),
    onSuccess: sheet.onClose,
  });
  const save = (): void => void (name && !isPending && mutate(name));
  return (
    <Sheet
      {...sheet}
      footer={<Button label={t('common.save')} disabled={!name} busy={isPending} onPress={save} />}
    >
      <Field
        label={label}
        hint={hint}
        value={typed}
        maxLength={LIMITS.fieldLength}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
