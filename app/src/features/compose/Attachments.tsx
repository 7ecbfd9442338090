import { LIMITS } from '@inyeon/contract';
import IdCard from 'lucide-react-native/icons/id-card';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatSize } from '../../i18n/numbers';
import { employerOf, titleOf } from '../../services/cards/cardNames';
import { pickDocuments, pickPhotos } from '../../services/files/pickFiles';
import type { PickedFile } from '../../services/files/pickFiles';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { FileRow } from '../files/FileRow';
import { UploadRows } from '../files/UploadRows';
import type { useUploads } from '../files/useUploads';
import { CardButtons } from './CardButtons';
import { hasExpired, usePostDraft } from './postDraft';

const MOST = LIMITS.attachmentsPerPost;

export function Attachments({ uploads, upload }: ReturnType<typeof useUploads>): ReactNode {
  const { t } = useTranslation();
  const [{ kind, files, cards }, setDraft] = usePostDraft();
  const attach = (picking: Promise<PickedFile[]>): void =>
    upload(picking, (file) =>
      setDraft((draft) => ({ files: [...draft.files, { ...file, uploadedAt: Date.now() }] })),
    );

  return (
    <Section title={t('boards.post.attachments')}>
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          kind="dashed"
          icon={ImageIcon}
          label={t('boards.compose.photos')}
          onPress={() => attach(pickPhotos(MOST))}
        />
        {kind !== 'anonymous' && (
          <>
            <Button
              small
              kind="dashed"
              icon={Paperclip}
              label={t('boards.compose.documents')}
              onPress={() => attach(pickDocuments())}
            />
            <CardButtons />
          </>
        )}
      </View>
      {Math.max(files.length, cards.length) > MOST && (
        <Notice bad text={t('boards.compose.tooMany', { most: MOST })} />
      )}
      {files.map((file) => (
        <FileRow
          key={file.key}
          name={file.name}
          icon={file.isImage ? ImageIcon : undefined}
          detail={formatSize(file.sizeBytes)}
          problem={hasExpired(file) ? t('boards.compose.expired') : undefined}
        >
          <Remove
            name={file.name}
            onPress={() => setDraft({ files: files.filter((each) => each !== file) })}
          />
        </FileRow>
      ))}
      <UploadRows uploads={uploads} />
      {cards.map((card) => (
        <FileRow key={card.id} icon={IdCard} name={titleOf(card)} detail={employerOf(card)}>
          <Remove
            name={titleOf(card)}
            onPress={() => setDraft({ cards: cards.filter((each) => each !== card) })}
          />
        </FileRow>
      ))}
      {cards.length > 0 && (
        <Text variant="meta" tone="fg-soft">
          {t('boards.compose.cardNotice')}
        </Text>
      )}
    </Section>
  );
}

function Remove({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={X} size={18} label={t('boards.compose.remove', { name })} onPress={onPress} />;
}
