import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/app';
import { tour } from './support/tour';

// Each tour makes some fifty stops.
test.slow();

for (const colorScheme of ['dark', 'light'] as const) {
  test(`no screen has a serious axe finding in the ${colorScheme} theme`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await tour(app, async place => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
      expect.soft(serious, place).toEqual([]);
    });
  });
}

/** Runs in the page. Finds words that are split across lines, or stick out of a box or the screen. */
function clippedWords() {
  const faults = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    if (!node.parentElement.checkVisibility({ visibilityProperty: true })) continue;
    for (const word of node.data.matchAll(/[\p{L}\p{N}][\p{L}\p{N},:]*/gu)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const { left, right } = range.getBoundingClientRect();
      let isClipped = range.getClientRects().length > 1;
      for (let box = node.parentElement; box; box = box.parentElement) {
        const edges = box.getBoundingClientRect();
        isClipped ||= edges.width > 0 && (left < edges.left - 1 || right > edges.right + 1);
        if (getComputedStyle(box).position === 'absolute' && box === node.parentElement) break;
      }
      if (isClipped) faults.push(word[0]);
    }
  }
  return faults;
}

for (const scale of [1, 2]) {
  test(`nothing is clipped at 320 × 568 with text at ${scale * 100}%`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.scaleText(scale);
    await tour(app, async place =>
      expect.soft(await page.evaluate(clippedWords), place).toEqual([]),
    );
  });
}
