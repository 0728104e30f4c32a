import { type ReactNode, useMemo } from 'react';

import { ThemeContext, useTheme } from '@/hooks/useTheme';

/** Limits for what stays pinned, which must leave a small screen room for the scrolling content. */
export const PINNED_TEXT_SCALES = { header: 1.3, control: 1.4 } as const;

/** Stops the text of `children` from growing beyond `maxScale` times its regular size. */
export function TextScaleLimit({ maxScale, children }: { maxScale: number; children: ReactNode }) {
  const theme = useTheme();
  const limitedTheme = useMemo(() => ({ ...theme, maxTextScale: maxScale }), [theme, maxScale]);
  return <ThemeContext value={limitedTheme}>{children}</ThemeContext>;
}
