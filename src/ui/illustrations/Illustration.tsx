import { memo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import {
  ARTWORK_SIZE,
  artworks,
  type IllustrationSubject,
  type IllustrationVariant,
} from './artwork';

export interface IllustrationProps {
  subject: IllustrationSubject;
  variant: IllustrationVariant;
  size: number;
}

/** The outlines are ink in both themes; on a dark surface, use IllustrationTile. */
export const Illustration = memo(function Illustration({
  subject,
  variant,
  size,
}: IllustrationProps) {
  const { transform, paths } = artworks[subject][variant];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${ARTWORK_SIZE} ${ARTWORK_SIZE}`}>
        <G transform={transform} strokeLinecap="round" strokeLinejoin="round">
          {paths.map((path) => (
            <Path key={path.d} {...path} />
          ))}
        </G>
      </Svg>
    </View>
  );
});
