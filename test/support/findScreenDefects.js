/**
 * Runs in the page, so it cannot use imports. Lists controls with no role, no name or a small
 * target, text beyond the screen's sides, words broken across lines, Latin text that loses its
 * start, and untranslated keys.
 */
export default function findScreenDefects(root, minTargetSize) {
  const CALENDAR_COLUMN_COUNT = 7;
  const TRANSLATION_KEY =
    /^(?!kabul|herat|mazar|kandahar|jalalabad)[a-z]\w+(\.[a-zA-Z]\w*)+$|\{\{|\bundefined\b|\bNaN\b/;

  const screenBox = root.getBoundingClientRect();
  // Seven calendar days in a row cannot each be 48 dp wide on a 320 dp screen.
  const minWidth = Math.min(
    minTargetSize,
    Math.floor(screenBox.width / CALENDAR_COLUMN_COUNT),
  );
  const findVisible = selector =>
    [...root.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const getName = element =>
    element.getAttribute('aria-label') || element.textContent.trim();
  const scrollsSideways = element =>
    element !== root &&
    (getComputedStyle(element).overflowX === 'auto' ||
      scrollsSideways(element.parentElement));
  const findBrokenWords = ({ childNodes }) =>
    [...childNodes]
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .flatMap(node =>
        [...node.data.matchAll(/\p{L}{4,}/gu)].filter(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return (
            new Set([...range.getClientRects()].map(box => box.top)).size > 1
          );
        }),
      );
  const isStartClipped = element => {
    const range = new Range();
    range.selectNodeContents(element);
    return (
      getComputedStyle(element).whiteSpace === 'nowrap' &&
      /^[\u2066\u200F]*[A-Za-z]/.test(element.textContent) &&
      range.getBoundingClientRect().left <
        element.getBoundingClientRect().left - 1
    );
  };
  const defects = [];

  for (const control of findVisible(
    '[tabindex="0"], button, input, textarea',
  )) {
    const { width, height } = control.getBoundingClientRect();
    const name = getName(control);
    if (!name) {
      defects.push(`no accessible name: ${control.outerHTML.slice(0, 120)}`);
    }
    if (control.tagName === 'DIV' && !control.role) {
      defects.push(`no role: ${name}`);
    }
    if (Math.round(width) < minWidth || Math.round(height) < minTargetSize) {
      defects.push(
        `target of ${Math.round(width)}x${Math.round(height)}: ${name}`,
      );
    }
  }

  for (const element of findVisible('[dir="auto"]')) {
    const text = element.textContent;
    const { left, right } = element.getBoundingClientRect();
    const isOutside = left < screenBox.left - 1 || right > screenBox.right + 1;
    if (isOutside && !scrollsSideways(element)) {
      defects.push(`outside the screen: ${text}`);
    }
    for (const [word] of findBrokenWords(element)) {
      defects.push(`word broken across lines: ${word}`);
    }
    if (isStartClipped(element)) {
      defects.push(`start of Latin text clipped: ${text}`);
    }
    if (TRANSLATION_KEY.test(text)) {
      defects.push(`untranslated or missing value: ${text}`);
    }
  }
  return defects;
}
