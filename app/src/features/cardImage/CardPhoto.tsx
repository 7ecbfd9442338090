import type { Region } from '@inyeon/contract';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_MS } from '../../theme/tokens';
import { DawnPanel } from '../../ui/DawnPanel';
import { Picture } from '../../ui/Picture';
import type { PictureProps } from '../../ui/Picture';
import { Touch } from '../../ui/Touch';
import { useSheet } from '../../ui/useSheet';
import { boxAround, fitCard, frame, WHOLE_CARD } from './framing';
import { ImageZoom } from './ImageZoom';

const USUAL_SHAPE = 90 / 50;
const GLIDE = { duration: MOTION_MS };

interface CardPhotoProps {
  source: PictureProps['source'];
  /** A place on the card to close in on. */
  region?: Region;
  /** Gives the panel its size. */
  className: string;
}

/** A card's image on its panel. A tap opens it full screen. */
export function CardPhoto({ source, region, className }: CardPhotoProps): ReactNode {
  const { t } = useTranslation();
  const [zoom, showZoom] = useSheet();
  const [panel, setPanel] = useState({ width: 0, height: 0 });
  const [shape, setShape] = useState(USUAL_SHAPE);
  const card = fitCard(panel, shape);
  const box = region && card.width > 0 && boxAround(region, card);
  const { x, y, scale } = box ? frame(box, card, panel) : WHOLE_CARD;
  const framed = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x, GLIDE) },
      { translateY: withTiming(y, GLIDE) },
      { scale: withTiming(scale, GLIDE) },
    ],
  }));

  return (
    <DawnPanel className={className} onLayout={(event) => setPanel(event.nativeEvent.layout)}>
      <Touch
        aria-label={t('cardForm.image.enlarge')}
        onPress={showZoom}
        className="flex-1 items-center justify-center"
      >
        <Animated.View style={[card, framed]}>
          <Picture
            source={source}
            cachePolicy="memory"
            allowDownscaling={false}
            contentFit="contain"
            className="h-full w-full rounded"
            onLoad={({ source: { width, height } }) => setShape(width / height)}
          />
          {box && (
            <View
              testID="place-on-card"
              className="absolute border-plum bg-plum/10"
              style={{ ...box, borderWidth: 1.5 / scale }}
            />
          )}
        </Animated.View>
      </Touch>
      <ImageZoom {...zoom} source={source} />
    </DawnPanel>
  );
}
