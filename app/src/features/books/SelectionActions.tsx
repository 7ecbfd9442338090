import { Tags } from '@inyeon/contract';
import TagIcon from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useConfirm } from '../../ui/useConfirm';
import { useSheet } from '../../ui/useSheet';
import { TagsField } from '../cardForm/TagsField';
import type { ShareChoice } from '../sharing/shareChoice';
import { ShareSheet } from '../sharing/ShareSheet';
import { useCardChange } from './useCardChange';
import { useDeleteCards } from './useDeleteCards';
import type { Selection } from './useSelection';

export function SelectionActions({ selection: { cards, end } }: { selection: Selection }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [shareSheet, showShareSheet] = useSheet();
  const [tagSheet, showTagSheet] = useSheet();
  const [tags, setTags] = useState<string[]>([]);
  const remove = useDeleteCards(end);
  const ids = cards.map(({ id }) => id);

  const share = useCardChange(async (choice: ShareChoice, { client }) => {
    const changed = await client.cards.shareMany({ ids, ...choice });
    end();
    return { title: t('books.select.shared', { count: changed.ids.length }) };
  });
  const tag = useCardChange(async (_: void, { client }) => {
    const changed = await client.cards.tagMany({ ids, tags });
    end();
    return { title: t('books.select.tagged', { count: changed.ids.length }) };
  });

  async function shareAfterAsking(choice: ShareChoice): Promise<void> {
    const emptiesLists = choice.shareScope === 'private' && cards.some((card) => card.sharedWith.length > 0);
    const question = {
      title: t('books.select.makePrivate'),
      text: t('books.select.emptiesLists'),
      confirmLabel: t('books.filter.apply'),
    };
    if (!emptiesLists || (await confirm(question))) share.mutate(choice);
  }

  const [first] = cards;
  if (!first)
    return (
      <Text variant="sub" tone="fg-soft" className="py-3.5 text-center">
        {t('books.select.onlyMine')}
      </Text>
    );
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        kind="outline"
        icon={UsersRound}
        label={t('books.select.share')}
        busy={share.isPending}
        className="grow"
        onPress={showShareSheet}
      />
      <Button
        kind="outline"
        icon={TagIcon}
        label={t('books.filter.tag')}
        aria-label={t('books.select.tag')}
        className="grow"
        onPress={showTagSheet}
      />
      <Button
        kind="danger"
        icon={Trash2}
        label={t('common.delete')}
        className="grow"
        onPress={() => remove(cards)}
      />
      <ShareSheet
        {...shareSheet}
        value={{ shareScope: first.shareScope, sharedWith: [] }}
        onConfirm={shareAfterAsking}
      />
      <Sheet
        {...tagSheet}
        title={t('books.select.tag')}
        footer={
          <Button
            label={t('books.filter.apply')}
            busy={tag.isPending}
            disabled={!Tags.min(1).safeParse(tags).success}
            onPress={tag.mutate}
          />
        }
      >
        <TagsField value={tags} onChange={setTags} />
      </Sheet>
    </View>
  );
}
