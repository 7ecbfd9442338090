import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../services/api/hooks';
import { refreshCards } from '../../services/cards/refreshCards';
import { newId } from '../../services/newId';
import { useSnack } from '../../ui/useSnack';
import { BLANK_DRAFT, usePostDraft } from './postDraft';

export function usePublish(): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();
  const router = useRouter();
  const snack = useSnack();
  const { client } = useConnection();
  const [{ kind, files, cards, ...draft }, setDraft] = usePostDraft();

  return useMutation({
    async mutationFn() {
      const id = draft.id ?? newId();
      setDraft({ id });
      const board = (await client.boards.list()).items.find((each) => each.kind === kind);
      return client.posts.create({
        ...draft,
        id,
        boardId: board?.id ?? '',
        attachmentKeys: files.map(({ key }) => key),
        cardIds: cards.map((card) => card.id),
      });
    },
    onSuccess(post, _input, _result, { client: queryClient }) {
      router.replace(`/posts/${post.id}`);
      setDraft(BLANK_DRAFT);
      snack.show({ kind: 'good', title: t('boards.compose.published') });
      void refreshCards(queryClient);
    },
  });
}
