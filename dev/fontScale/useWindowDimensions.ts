import { useWindowDimensions } from 'react-native';

declare global {
  interface Window {
    /** The simulated system font scale. A change takes effect with the next window resize. */
    rindbookFontScale?: number;
  }
}

/** The simulation costs a subscription per text, so it must be requested before the app loads. */
export const IS_FONT_SCALE_SIMULATED = window.rindbookFontScale !== undefined;

export default function useSimulatedWindowDimensions() {
  return { ...useWindowDimensions(), fontScale: window.rindbookFontScale ?? 1 };
}
