import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { LeftToRight } from '@/components/ui/LeftToRight';
import { Logo } from '@/components/ui/Logo';
import { RADIUS } from '@/constants/tokens';

interface ArtworkDrawing {
  frame: ViewStyle;
  shapes: ViewStyle[];
}

const CANVAS_HEIGHT = 248;
const MIN_SCALE = 0.45;

function createCircle(x: number, y: number, radius: number, color: string): ViewStyle {
  const size = 2 * radius;
  return { ...createBox(x - radius, y - radius, size, size, color), borderRadius: radius };
}

function createBox(
  left: number,
  top: number,
  width: number,
  height: number,
  backgroundColor: string,
  rotationDegrees = 0,
): ViewStyle {
  const transform = [{ rotate: `${rotationDegrees}deg` }];
  return { position: 'absolute', left, top, width, height, backgroundColor, transform };
}

/** Like real artwork, these keep their own colors in every theme. */
const ARTWORK_DRAWINGS: ArtworkDrawing[] = [
  {
    frame: createBox(14, 40, 112, 112, '#0c3a33', -16),
    shapes: ['#f1f5c4', '#7fd1ac', '#7fd1ac'].flatMap((color, index) => [
      createCircle(44, 52, 62 - 21 * index, color),
      createCircle(44, 52, 54 - 21 * index, '#0c3a33'),
    ]),
  },
  {
    frame: createBox(154, 40, 112, 112, '#3d2b8e', 16),
    shapes: [
      createCircle(84, 26, 11, '#fadb5f'),
      createBox(2, 54, 90, 90, '#c996cc', 45),
      createBox(56, 72, 70, 70, '#e84855', 45),
    ],
  },
  {
    frame: createBox(76, 0, 128, 128, '#12355b'),
    shapes: [
      createCircle(64, 52, 32, '#f4845f'),
      createBox(0, 64, 128, 64, '#12355b'),
      createBox(33, 70, 62, 5, '#ffd6a5'),
      createBox(43, 81, 42, 5, '#ffd6a5'),
      createBox(54, 92, 20, 5, '#ffd6a5'),
    ],
  },
];

/** Three album covers that fan out of the app's folder. */
export function OnboardingIllustration({ maxHeight }: { maxHeight: number }): ReactElement {
  const scale = Math.min(1, Math.max(MIN_SCALE, maxHeight / CANVAS_HEIGHT));
  // A transform leaves the layout size as it is.
  const marginVertical = (CANVAS_HEIGHT * (scale - 1)) / 2;

  return (
    <LeftToRight aria-hidden style={[styles.canvas, { marginVertical, transform: [{ scale }] }]}>
      {ARTWORK_DRAWINGS.map(({ frame, shapes }, drawingIndex) => (
        <View key={drawingIndex} style={[frame, styles.artwork]}>
          {shapes.map((shape, shapeIndex) => (
            <View key={shapeIndex} style={shape} />
          ))}
        </View>
      ))}
      <Logo width={184} />
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  canvas: {
    width: 280,
    height: CANVAS_HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  artwork: { borderRadius: RADIUS.card, overflow: 'hidden', boxShadow: '0 4px 16px #00000033' },
});
