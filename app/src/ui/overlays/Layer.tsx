import { createContext, use, useEffect, useLayoutEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeScope, useScheme } from '../../theme/ThemeScope';
import { SCRIMS } from '../../theme/tokens';
import { OverStrips } from '../StripAbove';

interface LayerProps {
  label: string;
  visible?: boolean;
  onClose: () => void;
  /** On iOS and the web, once the layer has gone. */
  onDismiss?: () => void;
  children: ReactNode;
}

const CoverBeneath = createContext<((change: (covers: number) => number) => void) | null>(null);

/** Dims and covers the app. Holds the focus, and closes on Escape, Android's Back or a press on the scrim. */
export function Layer({ label, visible = true, onClose, children, ...modal }: LayerProps): ReactNode {
  const scheme = useScheme();
  const [covers, setCovers] = useState(0);
  const coverBeneath = use(CoverBeneath);
  useEffect(() => {
    if (!visible) return;
    coverBeneath?.((count) => count + 1);
    return () => coverBeneath?.((count) => count - 1);
  }, [visible, coverBeneath]);

  // A keyboard that is already up would cover the layer, which hears only of one that opens later.
  useLayoutEffect(() => {
    if (visible && Keyboard.isVisible()) Keyboard.dismiss();
  }, [visible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // react-native-web takes the dialog role from a covered modal, but leaves it aria-modal.
      aria-hidden={Platform.OS === 'web' && covers > 0}
      visible={visible}
      onRequestClose={onClose}
      {...modal}
    >
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: SCRIMS[scheme] }}>
        <ThemeScope scheme={scheme}>
          <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1, zIndex: 1 }}>
            <CoverBeneath value={setCovers}>
              <OverStrips>{children}</OverStrips>
            </CoverBeneath>
          </KeyboardAvoidingView>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0 web:cursor-default"
          />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
