import { Tags } from '@inyeon/contract';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Capture } from '../../services/captures/captures';
import { standingOf } from '../../services/captures/standing';
import { useServices } from '../../services/services';
import { useUserStorage } from '../../services/storage/hooks';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Switch } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { useSheet } from '../../ui/useSheet';
import { TagsField } from '../cardForm/TagsField';
import { readDraft } from '../cardForm/drafts';
import { ContactsPrompt } from '../contacts/ContactsPrompt';
import { useContactsAccess } from '../contacts/useContactsAccess';
import { useSaveDefaults } from '../review/useSaveDefaults';
import type { SaveOptions } from '../review/useSaveDefaults';
import { ShareSelector } from '../sharing/ShareSelector';
import { useSaveAsRead } from './useSaveAsRead';

/** The one action that saves every card with nothing to check. One that is half edited is left for Review. */
export function SaveAll({ captures }: { captures: Capture[] }): ReactNode {
  const { t } = useTranslation();
  const { work } = useUserStorage();
  const [sheet, showSheet] = useSheet();
  const [defaults, remember] = useSaveDefaults();
  const [chosen, setChosen] = useState<Partial<SaveOptions>>({});
  const { sharing, toContacts } = { ...defaults, ...chosen };
  const [tags, setTags] = useState<string[]>([]);
  const hasAddressBook = useServices().contacts.addressBook !== null;
  const { isDenied } = useContactsAccess();
  const saveAsRead = useSaveAsRead();
  // Drafts are looked at anew on each return from Review.
  useIsFocused();
  const clean = captures.filter((capture) => standingOf(capture) === 'clean' && !readDraft(work, capture.id));
  const count = clean.length;

  function save(): void {
    sheet.onClose();
    remember(chosen);
    void saveAsRead(clean, { ...sharing, tags }, toContacts && hasAddressBook && !isDenied);
  }

  return (
    <>
      {count > 0 && (
        <Button
          kind="outline"
          label={t('capture.saveAll.action', { total: count })}
          className="grow"
          onPress={showSheet}
        />
      )}
      <Sheet
        {...sheet}
        title={t('capture.saveAll.title')}
        footer={
          <Button
            label={t('capture.saveAll.confirm', { count })}
            disabled={count === 0 || !Tags.safeParse(tags).success}
            onPress={save}
          />
        }
      >
        <Text variant="sub" tone="fg-soft">
          {t('capture.saveAll.text', { count })} {t('capture.saveAll.leftovers')}
        </Text>
        <ShareSelector value={sharing} onChange={(choice) => setChosen({ ...chosen, sharing: choice })} />
        <TagsField value={tags} onChange={setTags} />
        {isDenied && <ContactsPrompt />}
        {hasAddressBook && !isDenied && (
          <Switch
            label={t('review.toContacts')}
            checked={toContacts}
            onChange={(on) => setChosen({ ...chosen, toContacts: on })}
          />
        )}
      </Sheet>
    </>
  );
}
