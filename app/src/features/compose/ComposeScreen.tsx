import { BOARD_KINDS, NewPost } from '@inyeon/contract';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../navigation/useGoBack';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { useConfirm } from '../../ui/useConfirm';
import { useUploads } from '../files/useUploads';
import { Addressing } from './Addressing';
import { Attachments } from './Attachments';
import { BLANK_DRAFT, isBlank, usePostDraft } from './postDraft';
import { usePublish } from './usePublish';

const Typed = NewPost.pick({ title: true, body: true, recipientIds: true });

export function ComposeScreen(): ReactNode {
  const { t } = useTranslation();
  const { board } = useLocalSearchParams<{ board?: string }>();
  const [draft, setDraft] = usePostDraft();
  const uploading = useUploads();
  const publishing = usePublish();
  const [tried, setTried] = useState(false);

  // A draft keeps its own board: one begun anonymously must not turn into a signed post.
  useEffect(() => {
    const kind = BOARD_KINDS.find((each) => each === board);
    if (kind) setDraft((current) => (isBlank(current) ? { kind } : current));
  }, [board, setDraft]);

  const issues = Typed.safeParse(draft).error?.issues ?? [];
  function errorOf(field: keyof typeof Typed.shape): string | undefined {
    const issue = tried ? issues.find(({ path }) => path[0] === field) : undefined;
    return (
      issue &&
      (issue.code === 'too_big' ? t('boards.compose.tooLong', { most: issue.maximum }) : t('common.required'))
    );
  }
  function publish(): void {
    setTried(issues.length > 0);
    if (issues.length === 0) publishing.mutate();
  }

  return (
    <Screen
      header={<TopBar title={t('boards.write')}>{!isBlank(draft) && <DiscardDraft />}</TopBar>}
      footer={
        <>
          <ErrorNotice error={publishing.error} />
          <Button
            label={t('boards.compose.publish')}
            busy={publishing.isPending}
            disabled={uploading.uploads.length > 0}
            onPress={publish}
          />
        </>
      }
    >
      <Addressing lacksRecipients={!!errorOf('recipientIds')} />
      <Field
        label={t('boards.compose.title')}
        value={draft.title}
        onChangeText={(title) => setDraft({ title })}
        error={errorOf('title')}
      />
      <Field
        multiline
        numberOfLines={8}
        label={t('boards.compose.body')}
        value={draft.body}
        onChangeText={(body) => setDraft({ body })}
        error={errorOf('body')}
      />
      <Attachments {...uploading} />
    </Screen>
  );
}

function DiscardDraft(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const [, setDraft] = usePostDraft();
  const label = t('boards.compose.discard');

  async function discard(): Promise<void> {
    if (!(await confirm({ title: t('boards.compose.discardQuestion'), confirmLabel: label, danger: true })))
      return;
    setDraft(BLANK_DRAFT);
    goBack();
  }
  return <Button small kind="text" label={label} onPress={discard} />;
}
