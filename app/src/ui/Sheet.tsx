import { clsx } from 'clsx';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { MOTION_MS } from '../theme/tokens';
import { useIsWide } from '../theme/useLayout';
import { IconButton } from './IconButton';
import { BottomFrame } from './overlays/BottomFrame';
import { DialogFrame } from './overlays/DialogFrame';
import { Layer } from './overlays/Layer';
import { OverlayOutlet } from './overlays/OverlayOutlet';
import { Heading } from './Text';

export interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Once it has gone: the time to open a picker or another sheet, which iOS refuses any sooner. */
  onClosed?: () => void;
  footer?: ReactNode;
  /** False when the content, such as a `List`, scrolls by itself. The sheet then takes its full height. */
  scroll?: boolean;
  children?: ReactNode;
}

/** A bottom sheet, or a centred dialog in a wide window. Its content is mounted only while it shows. */
export function Sheet({
  open,
  title,
  onClose,
  onClosed,
  footer,
  scroll = true,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const wide = useIsWide();
  const [shown, setShown] = useState(open);
  if (open && !shown) setShown(true);

  const hide = useEffectEvent(() => {
    setShown(false);
    if (Platform.OS === 'android') onClosed?.();
  });
  useEffect(() => {
    if (open || !shown) return;
    const timer = setTimeout(() => hide(), wide ? 0 : MOTION_MS);
    return () => clearTimeout(timer);
  }, [open, shown, wide]);

  const content = (
    <>
      <View className="min-h-12 flex-row items-center pl-4 pr-1">
        <Heading className="flex-1">{title}</Heading>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-4 pb-4 pt-1"
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1 gap-3 px-4 pb-2 pt-1">{children}</View>
      )}
      {!!footer && <View className="gap-2 px-4 pb-4">{footer}</View>}
    </>
  );

  return (
    <Layer label={title} visible={shown} onClose={onClose} onDismiss={onClosed}>
      {wide ? (
        <DialogFrame className={clsx('max-w-lg p-2', !scroll && 'h-[640px]')}>{content}</DialogFrame>
      ) : (
        <BottomFrame open={open} tall={!scroll} onClose={onClose}>
          {content}
        </BottomFrame>
      )}
      <OverlayOutlet closing={!open} />
    </Layer>
  );
}
