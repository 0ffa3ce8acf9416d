import { expect } from '@playwright/test';

// Runs in the page, so it can use nothing from this module.
const listClippedWords = ({ allowsEllipsis }) => {
  const TOLERANCE_PIXELS = 1;

  const isCutOff = (wordBox, element) => {
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY, textOverflow } = getComputedStyle(ancestor);
      if (allowsEllipsis && textOverflow === 'ellipsis') return false;
      if (overflowX === 'auto') return false;
      const box = ancestor.getBoundingClientRect();
      const horizontalOverflow = Math.max(box.left - wordBox.left, wordBox.right - box.right);
      if (box.width > 0 && horizontalOverflow > TOLERANCE_PIXELS) return true;
      if (overflowY === 'auto') return false;
      const wordCenterY = wordBox.top + wordBox.height / 2;
      if (overflowY !== 'visible' && wordCenterY > box.bottom) return true;
    }
    return false;
  };

  const clippedWords = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (!element.checkVisibility({ visibilityProperty: true, opacityProperty: true })) continue;
    for (const match of node.data.matchAll(/[\p{L}\d]+/gu)) {
      const range = document.createRange();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const isSplitAcrossLines = new Set([...range.getClientRects()].map(box => box.top)).size > 1;
      if (isSplitAcrossLines || isCutOff(range.getBoundingClientRect(), element)) {
        clippedWords.push(match[0]);
      }
    }
  }
  return clippedWords;
};

/**
 * The visible words that overflow a container, are truncated, or break across lines.
 * `allowsEllipsis` accepts text that `numberOfLines` truncates, such as a message preview.
 */
export const findClippedWords = async (page, { allowsEllipsis = false } = {}) => {
  await page.evaluate(() => document.fonts.ready);
  return page.evaluate(listClippedWords, { allowsEllipsis });
};

export const expectNoClippedText = async (page, screenName, options) =>
  expect.soft(await findClippedWords(page, options), `clipped words on ${screenName}`).toEqual([]);
