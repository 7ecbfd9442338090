import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function DialogFrame({ className, children }: { className: string; children: ReactNode }): ReactNode {
  return (
    <View pointerEvents="box-none" className="flex-1 items-center justify-center p-6">
      <View
        className={clsx(
          'max-h-full w-full overflow-hidden rounded-sheet border-hairline border-rule bg-canvas',
          className,
        )}
      >
        {children}
      </View>
    </View>
  );
}
