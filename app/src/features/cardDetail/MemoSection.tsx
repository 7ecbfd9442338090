import { CardContent, LIMITS } from '@inyeon/contract';
import type { Card } from '@inyeon/contract';
import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { titleOf } from '../../services/cards/cardNames';
import { editTime } from '../../services/cards/editTime';
import { useOutbox } from '../../services/outbox/OutboxProvider';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Touch } from '../../ui/Touch';
import { useConfirm } from '../../ui/useConfirm';
import { useSheet } from '../../ui/useSheet';
import { useSnack } from '../../ui/useSnack';
import { TagsField } from '../cardForm/TagsField';

const BLOCK = 'min-h-12 flex-row items-center gap-3 rounded bg-block p-3';

export function MemoSection({ card, editable }: { card: Card; editable?: boolean }): ReactNode {
  const { t } = useTranslation();
  if (!card.memo && !editable) return null;
  return (
    <Section title={t('common.fields.memo')}>
      {editable ? (
        <MemoEditor card={card} />
      ) : (
        <View className={BLOCK}>
          <Text variant="sub" selectable className="flex-1">
            {card.memo}
          </Text>
        </View>
      )}
    </Section>
  );
}

function MemoEditor({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const confirm = useConfirm();
  const snack = useSnack();
  const [sheet, showSheet] = useSheet();
  // Only what was touched is sent, so that it cannot undo an edit made elsewhere.
  const [changes, setChanges] = useState<{ memo?: string; tags?: string[] }>({});
  const touched = Object.keys(changes).length > 0;

  const save = useMutation({
    async mutationFn() {
      const input = { ...changes, id: card.id, updatedAt: editTime(card) };
      const outcome = await outbox.submit({ kind: 'edit', input, name: titleOf(card) });
      if (outcome.status === 'refused') throw outcome.error;
    },
    onSuccess() {
      setChanges({});
      sheet.onClose();
    },
    onError: snack.error,
  });

  async function askAboutUnsaved(): Promise<void> {
    if (!touched) return;
    const keep = await confirm({
      title: t('card.saveMemo'),
      confirmLabel: t('common.save'),
      cancelLabel: t('card.discard'),
    });
    if (keep) save.mutate(undefined, { onError: showSheet });
    else setChanges({});
  }

  return (
    <>
      <Touch accessibilityHint={t('card.editMemo')} onPress={showSheet} className={BLOCK}>
        <Text variant="sub" tone={card.memo ? 'fg' : 'fg-faint'} className="flex-1">
          {card.memo || t('card.addMemo')}
        </Text>
        <Icon icon={Pencil} size={16} tone="fg-soft" />
      </Touch>
      <Sheet
        {...sheet}
        onClosed={askAboutUnsaved}
        title={t('card.editMemo')}
        footer={
          <Button
            label={t('common.save')}
            disabled={!touched || !CardContent.safeParse(changes).success}
            busy={save.isPending}
            onPress={save.mutate}
          />
        }
      >
        <Field
          multiline
          label={t('common.fields.memo')}
          maxLength={LIMITS.longTextLength}
          value={changes.memo ?? card.memo ?? ''}
          onChangeText={(memo) => setChanges({ ...changes, memo })}
        />
        <TagsField value={changes.tags ?? card.tags} onChange={(tags) => setChanges({ ...changes, tags })} />
      </Sheet>
    </>
  );
}
