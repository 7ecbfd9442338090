import type { Card } from '@inyeon/contract';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Send from 'lucide-react-native/icons/send';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConnection } from '../../services/api/hooks';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { useSheet } from '../../ui/useSheet';
import { ContactsPrompt } from '../contacts/ContactsPrompt';
import { useSaveToContacts } from '../contacts/useSaveToContacts';
import { SendSheet } from '../sending/SendSheet';

export function CardFooter({ card, isUnsaved }: { card: Card; isUnsaved: boolean }): ReactNode {
  const { t } = useTranslation();
  const { client } = useConnection();
  const contacts = useSaveToContacts();
  const [sendSheet, showSendSheet] = useSheet();
  const saving = useMutation({ mutationFn: () => contacts.save(card) });
  const asFile = !useServices().contacts.addressBook;

  return (
    <>
      <ContactsPrompt />
      <View className="flex-row flex-wrap gap-2">
        {contacts.canSave && (
          <Button
            kind="outline"
            icon={asFile ? Download : UserRoundPlus}
            label={t(asFile ? 'card.downloadContact' : 'card.saveToContacts')}
            busy={saving.isPending}
            className="grow"
            onPress={saving.mutate}
          />
        )}
        <Button icon={Send} label={t('send.title')} className="grow" onPress={showSendSheet} />
      </View>
      <SendSheet
        {...sendSheet}
        contact={card}
        imageKey={card.imageKey}
        sendEmail={isUnsaved ? undefined : (email) => client.cards.email({ ...email, id: card.id })}
      />
    </>
  );
}
