import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_MS } from '../../theme/tokens';

const SLIDE = { duration: MOTION_MS, easing: Easing.out(Easing.cubic) };
const HANDLE_AND_GAP = 56;

/** Reaches above the sheet's edge, to be large enough for a thumb. */
function Handle(): ReactNode {
  return (
    <View className="-mb-px pt-7">
      <View className="h-4 items-center justify-center rounded-t-sheet border-t-hairline border-rule bg-canvas">
        <View className="h-1 w-9 rounded-full bg-rule" />
      </View>
    </View>
  );
}

interface BottomFrameProps {
  open: boolean;
  tall: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Only the handle drags, so ordinary lists and inputs work inside. */
export function BottomFrame({ open, tall, onClose, children }: BottomFrameProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const { top, bottom } = useSafeAreaInsets();
  const [room, setRoom] = useState(useWindowDimensions().height);
  const maxHeight = room - top - HANDLE_AND_GAP;

  useEffect(() => {
    if (open) sheet.current?.expand();
    else sheet.current?.close();
  }, [open]);

  return (
    <View
      pointerEvents="box-none"
      className="flex-1"
      onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
    >
      <BottomSheet
        ref={sheet}
        // Unclipped: a browser would scroll a clipping box to reach the focus while the sheet slides in.
        detached
        enablePanDownToClose
        enableContentPanningGesture={false}
        enableOverDrag={false}
        animationConfigs={SLIDE}
        handleComponent={Handle}
        backgroundComponent={null}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onClose={() => open && onClose()}
      >
        <BottomSheetView>
          <View
            className="bg-canvas"
            style={{ maxHeight, height: tall ? maxHeight : 'auto', paddingBottom: bottom }}
          >
            {children}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}
