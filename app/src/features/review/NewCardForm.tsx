import type { ContactField, Reading } from '@inyeon/contract';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../ui/Notice';
import type { PictureProps } from '../../ui/Picture';
import { TextLink } from '../../ui/TextLink';
import { CardFields } from '../cardForm/CardFields';
import { CardFormLayout } from '../cardForm/CardFormLayout';
import { FieldOutlines } from '../cardForm/FieldOutlines';
import type { CardForm } from '../cardForm/useCardForm';
import { DuplicateChoices } from '../duplicates/DuplicateChoices';
import { DuplicatePanel } from '../duplicates/DuplicatePanel';
import { useComparison } from '../duplicates/useComparison';
import { SaveBar } from './SaveBar';
import { useSaveFlow } from './useSaveFlow';
import type { UnsavedCard } from './useSaveFlow';

interface NewCardFormProps {
  header: ReactNode;
  form: CardForm;
  card: UnsavedCard;
  /** Null while a photo is being opened; absent for a card without one. */
  photo?: PictureProps['source'];
  reading?: Reading;
  /** Holds back the photo and the fields, which are about to change. */
  isReadingDue?: boolean;
  saveLabel?: string;
  onDiscard?: () => void;
  onDone: () => void;
  /** Notices, above the fields and the duplicate panel alike. */
  children?: ReactNode;
}

/** A card that is about to be saved: its fields, or the duplicate panel in their place while there is a match. */
export function NewCardForm({
  header,
  form,
  card,
  photo,
  reading,
  isReadingDue,
  saveLabel,
  onDiscard,
  onDone,
  children,
}: NewCardFormProps): ReactNode {
  const { t } = useTranslation();
  const flow = useSaveFlow(form, card, onDone);
  const [focused, setFocused] = useState<ContactField | null>(null);
  const { candidates } = flow;
  const changes = form.changes();
  const unsure = reading?.unsure.filter((field) => !(field in changes));
  const comparison = useComparison(form.content(), flow.isComparing ? candidates : [], unsure);
  const region = focused && !comparison ? reading?.regions[focused] : undefined;

  if (isReadingDue) {
    return (
      <CardFormLayout header={header} photo={{ source: null }} page="fields">
        {children}
        <FieldOutlines />
      </CardFormLayout>
    );
  }

  const footer = (): ReactNode =>
    comparison ? (
      <DuplicateChoices
        comparison={comparison}
        captureId={card.captureId}
        replaces={card.replaces}
        isSaving={flow.isSaving}
        onSaveAnyway={flow.saveAnyway}
        onSettled={flow.settled}
        className="wide:flex-row"
      />
    ) : (
      <SaveBar flow={flow} label={saveLabel ?? t('common.save')} />
    );

  const fields = (): ReactNode => (
    <>
      {candidates.length > 0 && (
        <Notice
          icon={Copy}
          text={t(flow.isSavingAnyway ? 'duplicates.savingAnyway' : 'duplicates.title')}
          action={{ label: t('duplicates.compare'), onPress: flow.compare }}
        />
      )}
      <CardFields
        form={form}
        reading={reading}
        onFocusChange={(field) => {
          setFocused(field);
          if (!field) flow.checkDuplicates();
        }}
      />
    </>
  );

  return (
    <CardFormLayout
      header={header}
      photo={photo === undefined ? undefined : { source: photo, region }}
      page={comparison ? 'duplicates' : 'fields'}
      footer={footer()}
    >
      {children}
      {comparison ? <DuplicatePanel comparison={comparison} captured={!!card.captureId} /> : fields()}
      <View className="-my-2 flex-row flex-wrap justify-center gap-x-6">
        {comparison && (
          <TextLink tone="fg-soft" label={t('duplicates.editFirst')} onPress={flow.showFields} />
        )}
        {onDiscard && <TextLink tone="bad" label={t('review.discard.action')} onPress={onDiscard} />}
      </View>
    </CardFormLayout>
  );
}
