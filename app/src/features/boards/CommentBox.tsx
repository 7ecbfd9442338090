import { Id, LIMITS } from '@inyeon/contract';
import type { Post } from '@inyeon/contract';
import { useMutation } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApi } from '../../services/api/hooks';
import { newId } from '../../services/newId';
import { useStoredState } from '../../services/storage/hooks';
import { Field } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { useSnack } from '../../ui/useSnack';
import { useRefreshPosts } from './boardQueries';

/** By post. Each wording has an id of its own, so that sending it again after a lost reply adds nothing. */
const DRAFTS = {
  key: 'commentDrafts',
  schema: z.object({ drafts: z.record(Id, z.object({ id: Id, body: z.string() }).optional()) }),
  initial: { drafts: {} },
};

export function CommentBox({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const refresh = useRefreshPosts();
  const [{ drafts }, setState] = useStoredState(DRAFTS);
  const { id, body = '' } = drafts[post.id] ?? {};
  const type = (text: string): void =>
    setState((state) => ({
      drafts: { ...state.drafts, [post.id]: text ? { id: newId(), body: text } : undefined },
    }));
  const { mutate, isPending } = useMutation(
    useApi().comments.create.mutationOptions({
      onSuccess: () => type(''),
      onSettled: () => void refresh(),
      onError: useSnack().error,
    }),
  );

  const tooLong = body.length > LIMITS.longTextLength;
  const ready = body.trim() !== '' && !tooLong && !isPending;
  const send = (): void => void (ready && mutate({ id, postId: post.id, body }));
  return (
    <Field
      label={t(post.anonymous ? 'boards.comments.writeAnonymously' : 'boards.comments.write')}
      value={body}
      onChangeText={type}
      onSubmitEditing={send}
      enterKeyHint="send"
      error={tooLong ? t('boards.compose.tooLong', { most: LIMITS.longTextLength }) : undefined}
      trailing={
        <IconButton
          icon={Send}
          size={18}
          tone="plum"
          label={t('boards.comments.send')}
          disabled={!ready}
          onPress={send}
        />
      }
    />
  );
}
