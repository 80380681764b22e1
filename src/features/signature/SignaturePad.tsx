import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';

import { SIGNATURE_VIEW_BOX } from '@/domain/signature';
import { radii } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { convertToViewBox, extendStroke, type Point, startStroke } from './signaturePath';

interface SignaturePadProps {
  pathData: string;
  accessibilityLabel: string;
  hasError: boolean;
  /** Takes an update function, because several touch events can arrive between two renders. */
  onDraw: (updatePath: (pathData: string) => string) => void;
}

const { width, height } = SIGNATURE_VIEW_BOX;
const BASELINE = { x1: 36, x2: width - 36, y1: height - 52, y2: height - 52 };

/** Draws in SIGNATURE_VIEW_BOX coordinates, so a signature keeps its shape when the pad is resized. */
export function SignaturePad({ pathData, accessibilityLabel, hasError, onDraw }: SignaturePadProps) {
  const { colors } = useTheme();
  const [padWidth, setPadWidth] = useState(width);

  const panGesture = useMemo(() => {
    const createHandler = (addPoint: typeof startStroke) => (touch: Point) =>
      onDraw((currentPath) => addPoint(currentPath, convertToViewBox(touch, padWidth)));
    // Without a minimum distance, the gesture activates before the scroll view can claim the touch.
    return Gesture.Pan()
      .minDistance(0)
      .maxPointers(1)
      .runOnJS(true)
      .withTestId('signature-pad')
      .onBegin(createHandler(startStroke))
      .onStart(createHandler(extendStroke))
      .onUpdate(createHandler(extendStroke));
  }, [onDraw, padWidth]);

  const borderColor = hasError ? colors.danger : colors.inputBorder;
  return (
    <View style={[styles.frame, { borderColor, backgroundColor: colors.paper }]}>
      <GestureDetector gesture={panGesture}>
        <View
          accessible
          role="img"
          aria-label={accessibilityLabel}
          collapsable={false}
          onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
          style={styles.pad}
        >
          <Svg viewBox={`0 0 ${width} ${height}`} width="100%" height="100%" style={styles.drawing}>
            <Line {...BASELINE} stroke={colors.inputBorder} strokeWidth={1.5} strokeDasharray="6 6" />
            <Path
              d={pathData}
              fill="none"
              stroke={colors.ink}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radii.input, overflow: 'hidden' },
  pad: { aspectRatio: width / height },
  drawing: { pointerEvents: 'none' },
});
