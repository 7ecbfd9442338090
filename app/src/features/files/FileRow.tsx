import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import type { Glyph } from '../../ui/Icon';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

interface FileRowProps {
  name: string;
  icon?: Glyph;
  detail?: string;
  /** In place of the detail. */
  problem?: string;
  /** From 0 to 1, while the file is on its way. */
  progress?: number;
  /** Its buttons. */
  children?: ReactNode;
}

export function FileRow({
  name,
  icon = FileText,
  detail,
  problem,
  progress,
  children,
}: FileRowProps): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center rounded bg-block py-1.5 pl-3 pr-1">
      <Icon icon={icon} tone="plum" />
      <View className="flex-1 px-3">
        <Text numberOfLines={2}>{name}</Text>
        {progress === undefined ? (
          <Text variant="meta" tone={problem ? 'bad' : 'fg-soft'}>
            {problem ?? detail}
          </Text>
        ) : (
          <View className="h-4 justify-center">
            <ProgressBar thin label={name} value={progress} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}
