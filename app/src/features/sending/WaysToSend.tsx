import { isApiError, toVCard } from '@inyeon/contract';
import type { ContactFields } from '@inyeon/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import ContactIcon from 'lucide-react-native/icons/contact';
import Copy from 'lucide-react-native/icons/copy';
import ImageIcon from 'lucide-react-native/icons/image';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useConnection } from '../../services/api/hooks';
import { useServices } from '../../services/services';
import { Tile } from '../../ui/Tile';
import { useSnack } from '../../ui/useSnack';
import { useShareText } from './useShareText';

interface WaysToSendProps {
  /** Only what is to be sent. */
  contact: ContactFields;
  message: string;
  imageKey?: string | null;
  onEmail?: () => void;
}

const AS_TEXT =
  Platform.OS === 'web'
    ? ({ way: 'copy', icon: Copy } as const)
    : ({ way: 'messenger', icon: MessagesSquare } as const);

export function WaysToSend({ contact, message, imageKey, onEmail }: WaysToSendProps): ReactNode {
  const { t } = useTranslation();
  const { transport } = useServices();
  const { download } = useConnection();
  const snack = useSnack();
  const share = useShareText();
  const canText = useQuery({ queryKey: ['canText'], queryFn: isAvailableAsync }).data;
  const name = contact.name || contact.companyName;

  const { mutate: send } = useMutation({
    mutationFn: (handOver: () => Promise<unknown>) => handOver(),
    onError: (error) =>
      isApiError(error)
        ? snack.error(error)
        : snack.show({ kind: 'bad', title: t('send.failed'), text: t('send.failedHint') }),
  });

  function sendVCard(): Promise<void> {
    const file = transport.save(`${name}.vcf`, 'text/x-vcard');
    file.write(new TextEncoder().encode(toVCard(contact)));
    return file.finish();
  }

  const sendImage = (key: string): Promise<void> =>
    download('downloadMedia', { key }, { name: `${name}.jpg` });

  const ways = [
    { way: 'sms', icon: MessageSquare, onPress: canText && (() => send(() => sendSMSAsync([], message))) },
    { ...AS_TEXT, onPress: () => share(message) },
    { way: 'image', icon: ImageIcon, onPress: !!imageKey && (() => send(() => sendImage(imageKey))) },
    { way: 'vcard', icon: ContactIcon, onPress: () => send(sendVCard) },
    { way: 'email', icon: Mail, onPress: onEmail },
  ] as const;

  return (
    <View className="flex-row gap-1">
      {ways.map(
        ({ way, icon, onPress }) =>
          onPress && (
            <View key={way} className="flex-1">
              <Tile icon={icon} label={t(`send.way.${way}`)} onPress={onPress} />
            </View>
          ),
      )}
    </View>
  );
}
