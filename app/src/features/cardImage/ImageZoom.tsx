import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope } from '../../theme/ThemeScope';
import { IconButton } from '../../ui/IconButton';
import { Layer } from '../../ui/overlays/Layer';
import { Picture } from '../../ui/Picture';
import type { PictureProps } from '../../ui/Picture';

const MOST_ZOOM = 6;
const STEP = 2;

interface ImageZoomProps {
  source: PictureProps['source'];
  label?: string;
  open: boolean;
  onClose: () => void;
}

/** An image on the whole screen, to pinch, drag or double-tap. */
export function ImageZoom({ open, label, ...viewer }: ImageZoomProps): ReactNode {
  const { t } = useTranslation();
  const name = label ?? t('cardForm.image.label');
  return (
    <Layer label={name} visible={open} onClose={viewer.onClose}>
      <ThemeScope scheme="dark">
        <Viewer label={name} {...viewer} />
      </ThemeScope>
    </Layer>
  );
}

function Viewer({ source, label, onClose }: Omit<ImageZoomProps, 'open'>): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ x: 0, y: 0, scale: 1 });

  const move = (zoom: number, right = 0, down = 0): void => {
    'worklet';
    const last = view.get();
    const scale = clamp(last.scale * zoom, 1, MOST_ZOOM);
    const slack = (scale - 1) / 2;
    view.set({
      scale,
      x: clamp((last.x * scale) / last.scale + right, -slack * width, slack * width),
      y: clamp((last.y * scale) / last.scale + down, -slack * height, slack * height),
    });
  };
  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => move(event.scaleChange)),
    Gesture.Pan()
      .averageTouches(true)
      .onChange((event) => move(1, event.changeX, event.changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => move(view.get().scale > 1 ? 0 : STEP)),
  );
  const moved = useAnimatedStyle(() => {
    const { x, y, scale } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View className="flex-1 overflow-hidden bg-canvas">
      <GestureDetector gesture={gestures}>
        <Animated.View style={{ flex: 1 }}>
          <Animated.View style={[{ flex: 1, pointerEvents: 'none' }, moved]}>
            <Picture
              source={source}
              label={label}
              cachePolicy="memory"
              allowDownscaling={false}
              contentFit="contain"
              className="flex-1"
            />
          </Animated.View>
        </Animated.View>
      </GestureDetector>
      <View className="absolute right-2 flex-row rounded-full bg-canvas/80 px-1" style={{ top: top + 8 }}>
        <IconButton icon={ZoomOut} label={t('cardForm.image.zoomOut')} onPress={() => move(1 / STEP)} />
        <IconButton icon={ZoomIn} label={t('cardForm.image.zoomIn')} onPress={() => move(STEP)} />
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
    </View>
  );
}
