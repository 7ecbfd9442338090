import { fieldsToSend, toVCard } from '@inyeon/contract';
import type { Contact } from '@inyeon/contract';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useSheet } from '../../ui/useSheet';
import { FieldChoice } from '../sending/FieldChoice';
import { useChosenFields } from '../sending/useChosenFields';
import { useMyCard } from './useMyCard';

// Beyond this the squares are too small for a camera to read off a phone's screen.
const MOST_BYTES = 1_200;

/** Shows the user's own card as a QR code. */
export function QrButton(): ReactNode {
  const { t } = useTranslation();
  const [sheet, show] = useSheet();
  return (
    <>
      <IconButton icon={QrCodeIcon} label={t('myCard.qr')} onPress={show} />
      <Sheet {...sheet} title={t('myCard.qr')}>
        <QueryState query={useMyCard()}>{(card) => <VCardCode contact={card} />}</QueryState>
      </Sheet>
    </>
  );
}

function VCardCode({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const [fields] = useChosenFields();
  const vCard = toVCard(fieldsToSend(contact, fields));
  return (
    <>
      {new TextEncoder().encode(vCard).length > MOST_BYTES ? (
        <Notice text={t('myCard.qrTooLong')} />
      ) : (
        <View role="img" aria-label={t('myCard.qr')} className="self-center">
          <QrCode value={vCard} size={272} quietZone={16} ecl="L" />
        </View>
      )}
      <Text variant="sub" tone="fg-soft" className="text-center">
        {t('myCard.qrHint')}
      </Text>
      <FieldChoice contact={contact} />
    </>
  );
}
