/**
 * Runs in the page, and imitates a phone's 200% text size. The tab bar is left out, because its
 * labels do not scale on a phone.
 */
export function doubleTextSize(): void {
  const textSelector = ':is([dir="auto"], [dir="auto"] span, input):not([role="tablist"] *)';
  const doubledFontSizes = new WeakMap<HTMLElement, string>();

  function scaleElement(element: HTMLElement) {
    if (doubledFontSizes.get(element) === element.style.fontSize) return;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `calc(2 * ${fontSize})`;
    element.style.lineHeight = `calc(2 * ${lineHeight})`;
    doubledFontSizes.set(element, element.style.fontSize);
  }

  new MutationObserver(() =>
    document.querySelectorAll<HTMLElement>(textSelector).forEach(scaleElement),
  ).observe(document, { subtree: true, childList: true, characterData: true });
}
