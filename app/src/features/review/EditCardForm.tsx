import type { CardContent, CardEdit } from '@inyeon/contract';
import Copy from 'lucide-react-native/icons/copy';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { editTime } from '../../services/cards/editTime';
import { useCardImage } from '../../services/cards/useCardImage';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { dotted } from '../../ui/PersonRow';
import { CardFields } from '../cardForm/CardFields';
import { CardFormLayout } from '../cardForm/CardFormLayout';
import { useCardForm } from '../cardForm/useCardForm';
import { useSubmitCard } from '../cardForm/useSubmitCard';
import { useDuplicateCheck } from '../duplicates/useDuplicateCheck';

interface EditCardFormProps {
  header: ReactNode;
  card: CardContent & { id: string; updatedAt: string; imageKey?: string | null };
  /** An edit in the outbox that the server refused, to be sent again with what is changed here. */
  refused?: { key: string; input: CardEdit };
  onDone: () => void;
  children?: ReactNode;
}

export function EditCardForm({ header, card, refused, onDone, children }: EditCardFormProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const submit = useSubmitCard();
  const form = useCardForm(refused?.key ?? card.id, card);
  const { isSubmitting } = useFormState({ control: form.fields.control });
  const {
    candidates: [match],
    check,
  } = useDuplicateCheck(card.id, card);
  const image = useCardImage(card.imageKey ?? null);

  async function save(): Promise<void> {
    const changes = form.changes();
    if (refused || Object.keys(changes).length > 0) {
      const { name, companyName } = form.content();
      const input = { ...refused?.input, ...changes, id: card.id, updatedAt: editTime(card) };
      const { kept } = await submit({ kind: 'edit', input, name: name ?? companyName ?? '' }, refused?.key);
      if (!kept) return;
    }
    form.finish();
    onDone();
  }

  const footer = (
    <>
      {match && (
        <Notice
          icon={Copy}
          text={t('duplicates.alsoSaved', { name: dotted(match.name, match.companyName) })}
          action={{ label: t('cardForm.view'), onPress: () => router.push(`/cards/${match.id}`) }}
        />
      )}
      <Button
        label={t('common.save')}
        busy={isSubmitting || form.isFinished}
        onPress={() => void form.fields.handleSubmit(save)()}
        className="wide:min-w-40 wide:self-end"
      />
    </>
  );

  return (
    <CardFormLayout
      header={header}
      photo={card.imageKey && !image.isError ? { source: image.data } : undefined}
      footer={footer}
    >
      {children}
      <CardFields form={form} onFocusChange={(field) => field ?? void check(form.content())} />
    </CardFormLayout>
  );
}
