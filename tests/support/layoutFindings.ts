import type { Page } from '@playwright/test';

/**
 * Lists each text that extends beyond the window, a card or a clipping ancestor. Text that ends in
 * an ellipsis by design is measured by its box, and content of a scroll view only horizontally.
 */
export function listClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE = 1.5;

    function measureText(element: Element): DOMRect {
      const { top, height, left, width } = element.getBoundingClientRect();
      const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
      const overflowWidth = hasEllipsis ? 0 : element.scrollWidth - element.clientWidth;
      return new DOMRect(left, top, width + overflowWidth, height);
    }

    function isClipped(element: Element): boolean {
      const text = measureText(element);
      let isScrollable = false;
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const style = getComputedStyle(parent);
        isScrollable ||= style.overflowY === 'auto' || style.overflowY === 'scroll';
        const isBoundary =
          style.overflowX !== 'visible' ||
          style.backgroundColor !== 'rgba(0, 0, 0, 0)' ||
          parseFloat(style.borderLeftWidth) > 0;
        if (!isBoundary || style.display === 'contents') continue;
        const box = parent.getBoundingClientRect();
        const overflows = [box.left - text.left, text.right - box.right];
        if (!isScrollable) overflows.push(box.top - text.top, text.bottom - box.bottom);
        if (Math.max(...overflows) > TOLERANCE) return true;
      }
      return false;
    }

    return [...document.querySelectorAll('#root [dir=auto]:not(input, textarea), #root svg text')]
      .filter((element) => element.textContent && !element.closest('[aria-hidden=true]'))
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .filter(isClipped)
      .map((element) => element.textContent);
  });
}

/** Lists each control outside a scroll view that is off the screen or under another element. */
export function listUnreachableControls(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function isInScrollView(element: Element | null): boolean {
      if (!element) return false;
      return (
        getComputedStyle(element).overflowY === 'auto' || isInScrollView(element.parentElement)
      );
    }

    function isReachable(element: Element): boolean {
      const { left, width, top, bottom } = element.getBoundingClientRect();
      const pointedElement = document.elementFromPoint(left + width / 2, (top + bottom) / 2);
      return top >= 0 && bottom <= window.innerHeight && element.contains(pointedElement);
    }

    return [...document.querySelectorAll('#root [role=button]:not([aria-disabled=true])')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .filter((element) => !isInScrollView(element) && !isReachable(element))
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}

/** Lists each single-line field that is too narrow for the number in it. */
export function listClippedNumberFields(page: Page): Promise<(string | null)[]> {
  return page
    .locator('input[inputmode=decimal]')
    .evaluateAll((inputs) =>
      inputs
        .filter((input) => input.scrollWidth > input.clientWidth)
        .map((input) => input.ariaLabel),
    );
}

/** The height of the tallest scroll view that has more content than it shows, if there is one. */
export function measureScrollHeight(page: Page): Promise<number | undefined> {
  return page.evaluate(() =>
    [...document.querySelectorAll('#root div')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => element.scrollHeight > element.clientHeight)
      .map((element) => element.clientHeight)
      .sort((first, second) => second - first)
      .at(0),
  );
}
