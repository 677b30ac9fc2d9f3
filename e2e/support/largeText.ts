import type { ElementHandle, Page } from '@playwright/test';

const FONT_SCALE = 1.3;

/**
 * Approximates the phone's 130% text setting until the returned style element is removed. It
 * leaves icons alone, and ignores `maxFontSizeMultiplier` and `allowFontScaling`.
 */
export async function enlargeText(page: Page): Promise<ElementHandle<Element>> {
  return page.evaluateHandle((fontScale) => {
    const rules = Array.from(document.querySelectorAll('body *'))
      .filter((element) => getComputedStyle(element).fontFamily.includes('NotoSansKR'))
      .map((element, index) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.setAttribute('data-text-index', String(index));
        return `[data-text-index="${index}"] {
          font-size: calc(${fontSize} * ${fontScale}) !important;
          line-height: calc(${lineHeight} * ${fontScale}) !important;
        }`;
      });
    const styleElement = document.createElement('style');
    styleElement.textContent = rules.join('\n');
    return document.head.appendChild(styleElement);
  }, FONT_SCALE);
}
