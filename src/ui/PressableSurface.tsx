import { type ReactNode, useContext } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import type { Elevation } from '@/theme';

import { RaisedPressable } from './RaisedPressable';
import { SwipedRowContext } from './swipedRowContext';

export interface PressableSurfaceProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Draws the offset shadow that the surface moves into. Without it, the surface dims. */
  elevation?: Elevation;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function PressableSurface({
  elevation,
  role = 'button',
  onPress,
  style,
  ...otherProps
}: PressableSurfaceProps) {
  // A mouse drag ends with a click, which must not press the row that it swiped.
  const isSwiped = useContext(SwipedRowContext);
  const pressableProps = { ...otherProps, role, onPress: isSwiped ? undefined : onPress };

  if (elevation) return <RaisedPressable {...pressableProps} elevation={elevation} style={style} />;
  // List rows hold several flat surfaces, so these mount no animated component.
  return (
    <Pressable {...pressableProps} style={({ pressed }) => [style, pressed && styles.pressed]} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
