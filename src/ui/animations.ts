import { motion } from '@/theme';

/** CSS animations for Reanimated views. */
export const animations = {
  fadeIn: {
    animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
    animationDuration: motion.fadeMs,
  },
};
