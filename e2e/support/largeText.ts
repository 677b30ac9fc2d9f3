import type { ElementHandle, Page } from '@playwright/test';

const FONT_SCALE = 1.3;

/**
 * Approximates the phone's 130% text setting until the returned style element is removed. It
 * scales the sizes declared through `StyleSheet`, and ignores `maxFontSizeMultiplier`.
 */
export async function enlargeText(page: Page): Promise<ElementHandle<Element>> {
  return page.evaluateHandle((fontScale) => {
    const overrides = [...document.styleSheets]
      .flatMap((styleSheet) => [...styleSheet.cssRules])
      .filter((rule) => rule instanceof CSSStyleRule)
      .flatMap((rule) =>
        ['font-size', 'line-height']
          .map((property) => ({ property, value: rule.style.getPropertyValue(property) }))
          .filter(({ value }) => value.endsWith('px'))
          .map(
            ({ property, value }) =>
              `${rule.selectorText} { ${property}: ${parseFloat(value) * fontScale}px }`,
          ),
      );
    const styleElement = document.createElement('style');
    styleElement.textContent = overrides.join('\n');
    return document.head.appendChild(styleElement);
  }, FONT_SCALE);
}
