import type { Page } from '@playwright/test';

/**
 * Simulates the system font scale, which a browser lacks: each text grows by `rindbookFontScale` up
 * to its `maxFontSizeMultiplier`, as on iOS. Call it before the page loads.
 */
export function installFontScale(page: Page) {
  return page.addInitScript(() => {
    // react-native-web drops the prop, so it is read from the component above the element.
    function findMaxScale(element: Element): number {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      let fiber = element[fiberKey].return;
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
        if (maxScale) return maxScale;
      }
      return Infinity;
    }

    function scaleTexts() {
      const selector = '#root :is(div, span, h1, input, textarea)[style*="font-size"]';
      for (const element of document.querySelectorAll<HTMLElement>(selector)) {
        const scale = Math.min(window.rindbookFontScale ?? 1, findMaxScale(element));
        const { fontSize, lineHeight } = element.style;
        element.style.setProperty('--scaled-size', `calc(${fontSize} * ${scale})`);
        if (lineHeight)
          element.style.setProperty('--scaled-height', `calc(${lineHeight} * ${scale})`);
      }
    }

    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(`[style*="--scaled-size"] { font-size: var(--scaled-size) !important; }
      [style*="--scaled-height"] { line-height: var(--scaled-height) !important; }`);
    document.adoptedStyleSheets = [styleSheet];
    new MutationObserver(scaleTexts).observe(document, { childList: true, subtree: true });
    // The second call follows the render that the resize causes.
    window.addEventListener('resize', () => {
      scaleTexts();
      requestAnimationFrame(scaleTexts);
    });
  });
}

/** Takes effect with the next change of the viewport. */
export function setFontScale(page: Page, fontScale: number) {
  return page.evaluate((value) => (window.rindbookFontScale = value), fontScale);
}
