import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const WIDTHS = ['w-2/5', 'w-2/5', 'w-2/5', 'w-2/5', 'w-full', 'w-full', 'w-full'];

/** Holds the places of the first fields while they are awaited. */
export function FieldOutlines(): ReactNode {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-2 gap-y-2.5">
      {WIDTHS.map((width, place) => (
        <View key={place} className={clsx('mt-6 h-11 grow rounded bg-well', width)} />
      ))}
    </View>
  );
}
