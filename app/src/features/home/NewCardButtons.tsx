import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';

const CAPTURE = { icon: Camera, label: 'home.capture', href: '/capture' } as const;
const BY_HAND = { icon: SquarePen, label: 'home.byHand', href: '/cards/new' } as const;
const IMPORT = { icon: FileUp, label: 'home.import', href: '/cards/import' } as const;

export function NewCardButtons(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [main, other] = useServices().canCapture ? [CAPTURE, BY_HAND] : [BY_HAND, IMPORT];
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        icon={main.icon}
        label={t(main.label)}
        className="grow-[99]"
        onPress={() => router.push(main.href)}
      />
      <Button
        kind="outline"
        icon={other.icon}
        label={t(other.label)}
        className="grow"
        onPress={() => router.push(other.href)}
      />
    </View>
  );
}
