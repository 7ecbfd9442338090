import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, useRef } from 'react';
import type { KeyboardEvent, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { useCard } from '../../services/cards/useCard';
import { IconButton } from '../../ui/IconButton';
import { Heading } from '../../ui/Text';
import { CardActions } from './CardActions';
import { CardBody } from './CardBody';
import { CardFooter } from './CardFooter';

/** Takes the keyboard's focus while it shows, then gives it back: Tab would never pass an endless table. */
function borrowFocus(pane: View | null): (() => void) | undefined {
  if (Platform.OS !== 'web') return;
  const opener = document.activeElement as HTMLElement | null;
  const element = pane as unknown as HTMLElement;
  element.focus();
  return () => {
    if (element.contains(document.activeElement)) opener?.focus({ preventScroll: true });
  };
}

/** A card beside the table. */
export function CardPane({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const view = useCard(id);
  const pane = useRef<View>(null);
  useLayoutEffect(() => borrowFocus(pane.current), []);
  const open = view.card?.locked === false && { card: view.card, isUnsaved: view.isUnsaved };

  function onKeyDown({ key, target, currentTarget }: KeyboardEvent): void {
    // Keys pressed in one of the pane's dialogs arrive here too.
    if (key === 'Escape' && currentTarget.contains(target as Node)) onClose();
  }

  return (
    <View
      ref={pane}
      role="region"
      aria-label={t('card.title')}
      tabIndex={-1}
      className="w-[400px] border-l-hairline border-rule bg-canvas"
      {...(Platform.OS === 'web' && { onKeyDown })}
    >
      <View className="h-[72px] flex-row items-center pl-6 pr-3">
        <Heading variant="lead" className="flex-1">
          {t('card.title')}
        </Heading>
        {open && <CardActions {...open} onDeleted={onClose} />}
        <IconButton icon={X} label={t('card.close')} onPress={onClose} />
      </View>
      <ScrollView contentContainerClassName="grow gap-4 px-6 pb-2">
        <CardBody view={view} />
      </ScrollView>
      {open && (
        <View className="gap-2 px-6 pb-6 pt-3">
          <CardFooter {...open} />
        </View>
      )}
    </View>
  );
}
