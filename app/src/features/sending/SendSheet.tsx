import { fieldsToSend, toMessage } from '@inyeon/contract';
import type { ContactField, ContactFields } from '@inyeon/contract';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePreferences } from '../../services/preferences';
import type { Preferences } from '../../services/preferences';
import { useMe } from '../../services/session/useMe';
import { DawnPanel } from '../../ui/DawnPanel';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import type { SheetProps } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { EmailForm } from './EmailForm';
import { FieldChoice } from './FieldChoice';
import { useChosenFields } from './useChosenFields';
import { WaysToSend } from './WaysToSend';

export interface CardEmail {
  to: string;
  fields: ContactField[];
  language: Preferences['language'];
}

interface SendSheetProps extends Pick<SheetProps, 'open' | 'onClose'> {
  contact: ContactFields;
  imageKey?: string | null;
  /** Asks the server to mail the card. Without it, or on a server that sends no mail, e-mail is not offered. */
  sendEmail?: (email: CardEmail) => Promise<unknown>;
}

/** Sends a customer's card or one's own, with the chosen fields only. */
export function SendSheet({ contact, imageKey, sendEmail, ...sheet }: SendSheetProps): ReactNode {
  const { t } = useTranslation();
  const { canSendEmail } = useMe();
  const [{ language }] = usePreferences();
  const [fields] = useChosenFields();
  const [mailing, setMailing] = useState(false);
  const sent = fieldsToSend(contact, fields);
  const message = toMessage(sent, language);

  const footer =
    mailing && sendEmail ? (
      <EmailForm
        send={(to) => sendEmail({ to, fields, language })}
        onSent={sheet.onClose}
        onCancel={() => setMailing(false)}
      />
    ) : (
      <WaysToSend
        contact={sent}
        message={message}
        imageKey={imageKey}
        onEmail={canSendEmail && sendEmail ? () => setMailing(true) : undefined}
      />
    );

  return (
    <Sheet {...sheet} title={t('send.title')} footer={footer} onClosed={() => setMailing(false)}>
      <DawnPanel role="group" aria-label={t('send.preview')} className="p-3">
        <View className="rounded-row rounded-bl bg-raised px-3.5 py-3">
          <Text variant="sub" selectable>
            {message}
          </Text>
        </View>
      </DawnPanel>
      <FieldChoice contact={contact} />
      <View className="flex-row gap-1.5">
        <Icon icon={Lock} size={14} tone="fg-soft" />
        <Text variant="meta" tone="fg-soft" className="flex-1">
          {t('send.noMemo')} {!!imageKey && t('send.imageShowsAll')}
        </Text>
      </View>
    </Sheet>
  );
}
