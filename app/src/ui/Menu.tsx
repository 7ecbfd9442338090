import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { Glyph } from './Icon';
import { OptionRow } from './OptionRow';
import type { Action } from './Section';
import { Sheet } from './Sheet';
import type { SheetProps } from './Sheet';

export interface MenuItem extends Action {
  icon?: Glyph;
  detail?: string;
  selected?: boolean;
  danger?: boolean;
  disabled?: boolean;
}

interface MenuProps extends Pick<SheetProps, 'open' | 'title' | 'onClose'> {
  items: (MenuItem | false)[];
}

/** A sheet of actions. The chosen one runs once the sheet has gone. */
export function Menu({ items, ...sheet }: MenuProps): ReactNode {
  const chosen = useRef<() => void>(null);
  return (
    <Sheet
      {...sheet}
      onClosed={() => {
        chosen.current?.();
        chosen.current = null;
      }}
    >
      <View className="gap-2">
        {items
          .filter((item) => item !== false)
          .map(({ selected, onPress, ...row }, place) => (
            <OptionRow
              key={place}
              {...row}
              trailing={selected ? <Icon icon={Check} tone="plum" bold /> : null}
              onPress={() => {
                chosen.current = onPress;
                sheet.onClose();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
