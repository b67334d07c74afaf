import type { Page } from '@playwright/test';
import { sizes } from '../../src/theme/tokens';

/** Lists the visible controls that lack a role, a name or a state, or are too small to tap. */
export function findControlDefects(page: Page): Promise<string[]> {
  return page.evaluate((minSize) => {
    const stateByRole: Record<string, string> = {
      checkbox: 'aria-checked',
      radio: 'aria-checked',
      switch: 'aria-checked',
      tab: 'aria-selected',
    };
    return [...document.querySelectorAll<HTMLElement>('#root *, [aria-modal] *')]
      .filter((element) => element.matches('button, input, a, [tabindex="0"]'))
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .filter((element) => element.role !== 'none' && element.role !== 'presentation')
      .flatMap((element) => {
        const role = element.role ?? (element.matches('input') ? 'textbox' : null);
        const state = stateByRole[role ?? ''];
        const { offsetWidth: width, offsetHeight: height } = element;
        return [
          !role && 'no role',
          !element.ariaLabel && 'no name',
          state && !element.hasAttribute(state) && `no ${state}`,
          Math.min(width, height) < minSize && `size ${width}x${height}`,
        ]
          .filter(Boolean)
          .map((defect) => `${defect}: ${element.ariaLabel ?? element.innerText}`);
      });
  }, sizes.touchTarget);
}

/** Lists the visible words that a line break splits without a hyphen, or that overflow. */
export function findTextDefects(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const wordPattern = /[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Devanagari}]{2,}/gu;
    const isInSidewaysScroll = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || isInSidewaysScroll(element.parentElement));
    const tolerance = 2;
    const defects: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (!node.parentElement?.checkVisibility()) {
        continue;
      }
      for (const { 0: word, index } of node.textContent?.matchAll(wordPattern) ?? []) {
        const range = document.createRange();
        // Chromium counts the hyphen of a preceding soft hyphen as part of the first letter.
        range.setStart(node, index + 1);
        range.setEnd(node, index + word.length);
        const { left, right, top, bottom } = range.getBoundingClientRect();
        const control = node.parentElement
          .closest('button, [tabindex="0"]')
          ?.getBoundingClientRect();
        if (new Set([...range.getClientRects()].map((rectangle) => rectangle.top)).size > 1) {
          defects.push(`split across lines: ${word}`);
        } else if ((left < 0 || right > innerWidth) && !isInSidewaysScroll(node.parentElement)) {
          defects.push(`outside the screen: ${word}`);
        } else if (
          control &&
          Math.max(
            control.left - left,
            right - control.right,
            control.top - top,
            bottom - control.bottom,
          ) > tolerance
        ) {
          defects.push(`outside its control: ${word}`);
        }
      }
    }
    return defects;
  });
}
