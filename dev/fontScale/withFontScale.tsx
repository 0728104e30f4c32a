import type { ComponentType } from 'react';
import { StyleSheet, type TextProps } from 'react-native';

import useSimulatedWindowDimensions, { IS_FONT_SCALE_SIMULATED } from './useWindowDimensions';

type ScalableProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'style'>;

/** Scales `fontSize` and `lineHeight` as iOS does, which react-native-web leaves out. */
export function withFontScale<Props extends ScalableProps>(Component: ComponentType<Props>) {
  if (!IS_FONT_SCALE_SIMULATED) return Component;

  return function ScaledComponent(props: Props) {
    const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
    const { fontScale } = useSimulatedWindowDimensions();
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
    const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return <Component {...props} style={[style, scaledStyle]} />;
  };
}
