import type { Locator } from '@playwright/test';

/**
 * Applies Android's 200% font scale, which react-native-web ignores. Tab labels
 * and gauge figures set `maxFontSizeMultiplier` to 1.2; icons do not scale.
 * Returns a function that restores the normal scale.
 */
export async function doubleFontScale(app: Locator) {
  const restoreHandle = await app.evaluateHandle(root => {
    const textElements = [
      ...root.querySelectorAll<HTMLElement>('[dir], [dir] span, input'),
    ].filter(
      element =>
        element.matches('input') ||
        [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE),
    );
    const scaledStyles = textElements.map(element => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (fontFamily.includes('FontAwesome')) return {};
      const scale = element.closest('[role=tab], [role=img]') ? 1.2 : 2;
      return {
        fontSize: `${parseFloat(fontSize) * scale}px`,
        lineHeight: `${parseFloat(lineHeight) * scale}px`,
      };
    });
    const normalStyles = textElements.map(({ style }) => ({
      fontSize: style.fontSize,
      lineHeight: style.lineHeight,
    }));
    const applyStyles = (styles: object[]) =>
      textElements.forEach((element, index) =>
        Object.assign(element.style, styles[index]),
      );
    applyStyles(scaledStyles);
    return () => applyStyles(normalStyles);
  });
  return () => restoreHandle.evaluate(restoreStyles => restoreStyles());
}

/** Lists the visible texts that extend beyond an ancestor that cannot scroll to them. */
export function listClippedTexts(app: Locator) {
  return app.evaluate(root => {
    const TOLERANCE_PX = 2;

    function isClipped(textNode: Node) {
      const textElement = textNode.parentElement!.closest('div, h1')!;
      const { left, right, top, bottom } = textElement.getBoundingClientRect();
      if (textElement.scrollWidth > textElement.clientWidth + TOLERANCE_PX)
        return true;
      const fontSize = parseFloat(getComputedStyle(textElement).fontSize);
      if (textElement.scrollHeight > textElement.clientHeight + fontSize / 2)
        return true;

      let checksWidth = true;
      let checksHeight = true;
      for (
        let ancestor = textElement.parentElement!;
        ancestor !== root.parentElement;
        ancestor = ancestor.parentElement!
      ) {
        const { overflowX, overflowY, display } = getComputedStyle(ancestor);
        if (display === 'contents') continue;
        checksWidth &&= overflowX !== 'auto';
        checksHeight &&= overflowY !== 'auto';
        const bounds = ancestor.getBoundingClientRect();
        const exceedsWidth =
          left < bounds.left - TOLERANCE_PX ||
          right > bounds.right + TOLERANCE_PX;
        const exceedsHeight =
          top < bounds.top - TOLERANCE_PX ||
          bottom > bounds.bottom + TOLERANCE_PX;
        if (checksWidth && exceedsWidth) return true;
        if (checksHeight && exceedsHeight) return true;
      }
      return false;
    }

    const clippedTexts = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const textNode = walker.currentNode;
      if (textNode.parentElement!.checkVisibility() && isClipped(textNode))
        clippedTexts.push(textNode.textContent);
    }
    return clippedTexts;
  });
}
