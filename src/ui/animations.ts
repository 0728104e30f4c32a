import { css } from 'react-native-reanimated';

import { motion } from '@/theme';

export const animations = css.create({
  fadeIn: {
    animationName: css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } }),
    animationDuration: motion.fadeMs,
  },
});
