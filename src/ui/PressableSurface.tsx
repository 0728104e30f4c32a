import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import type { Elevation } from '@/theme';

import { RaisedPressable } from './RaisedPressable';

export interface PressableSurfaceProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Draws the offset shadow that the surface moves into. Without it, the surface dims. */
  elevation?: Elevation;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function PressableSurface({ elevation, style, ...pressableProps }: PressableSurfaceProps) {
  const role = pressableProps.role ?? 'button';
  if (elevation) {
    return <RaisedPressable {...pressableProps} role={role} elevation={elevation} style={style} />;
  }
  // List rows hold several flat surfaces, so these mount no animated component.
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
