import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import { type Elevation, getBoxShadow, motion, shadowOffsets } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface RaisedPressableProps extends Omit<PressableProps, 'style'> {
  elevation: Elevation;
  style?: StyleProp<ViewStyle>;
}

/** The animated branch of PressableSurface. */
export function RaisedPressable({
  elevation,
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: RaisedPressableProps) {
  const { colors, isDark, isMotionReduced } = useTheme();
  const [isPressed, setIsPressed] = useState(false);
  const translation = isPressed && !isMotionReduced ? shadowOffsets[elevation] : 0;

  return (
    <AnimatedPressable
      {...pressableProps}
      onPressIn={(event) => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      style={[
        {
          boxShadow: getBoxShadow(colors, elevation, shadowOffsets[elevation] - translation),
          opacity: isPressed && (isMotionReduced || isDark) ? 0.75 : 1,
          transform: [{ translateX: translation }, { translateY: translation }],
          transitionProperty: ['transform', 'boxShadow', 'opacity'],
          transitionDuration: isPressed ? motion.pressInMs : motion.pressOutMs,
        },
        style,
      ]}
    />
  );
}
