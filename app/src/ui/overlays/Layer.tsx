import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeScope, useScheme } from '../../theme/ThemeScope';
import { SCRIMS } from '../../theme/tokens';

interface LayerProps {
  label: string;
  visible?: boolean;
  onClose: () => void;
  /** On iOS and the web, once the layer has gone. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** Dims and covers the app. Holds the focus, and closes on Escape, Android's Back or a press on the scrim. */
export function Layer({ label, onClose, children, ...modal }: LayerProps): ReactNode {
  const scheme = useScheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
      {...modal}
    >
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: SCRIMS[scheme] }}>
        <ThemeScope scheme={scheme}>
          <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1, zIndex: 1 }}>
            {children}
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
