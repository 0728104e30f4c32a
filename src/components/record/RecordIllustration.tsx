import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { OUTLINE_WIDTH, palettes } from '@/theme';

const { ink, paper, divider, accent, primary } = palettes.light;
const SHEET = {
  width: 112,
  height: 152,
  rx: 5,
  fill: paper,
  stroke: ink,
  strokeWidth: OUTLINE_WIDTH,
};
const TABLE_LINE_POSITIONS = [36, 50, 64, 78, 92, 106, 120, 134];
const TABLE_PATH = TABLE_LINE_POSITIONS.map((y) => `M14 ${y}h28m10 0h18m10 0h18`).join('');

/** Two printed pages: the cover with its curve, in front of a table of readings. */
export function RecordIllustration() {
  return (
    <View aria-hidden>
      <Svg width={220} height={180} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <G transform="translate(100 8) rotate(7)">
          <Rect {...SHEET} />
          <Path d="M14 20h84" stroke={ink} strokeWidth={3} />
          <Path d={TABLE_PATH} stroke={divider} strokeWidth={4} />
        </G>
        <G transform="translate(10 20) rotate(-5)">
          <Rect {...SHEET} />
          <Path d="M16 19h48" stroke={ink} strokeWidth={7} />
          <Rect
            x={13}
            y={32}
            width={86}
            height={28}
            rx={7}
            fill={primary}
            stroke={ink}
            strokeWidth={OUTLINE_WIDTH}
          />
          <Path d="M22 46h14m12 0h14m12 0h14" stroke={ink} strokeWidth={4} />
          <Path d="M14 74h84" stroke={ink} strokeWidth={1.5} strokeDasharray={[4, 4]} />
          <Path d="M15 114Q34 82 96 78" stroke={accent} strokeWidth={3} />
          <Path d="M15 127h82M15 138h56" stroke={divider} strokeWidth={4} />
        </G>
      </Svg>
    </View>
  );
}
