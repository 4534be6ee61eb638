import type { Page } from '@playwright/test';

/**
 * What is clipped, overlapping, broken mid-word or too small to tap on the page.
 * Where `mayScroll` is false, having to scroll is a fault too.
 */
export function layoutFaults(
  page: Page,
  mayScroll: boolean,
): Promise<string[]> {
  // This runs in the page, so it can use nothing from outside itself.
  return page.evaluate(scrollingAllowed => {
    const SLACK = 1.5;
    const root =
      document.querySelector('[aria-modal]') ??
      document.getElementById('root')!;
    const elements = [...root.querySelectorAll<HTMLElement>('*')].filter(
      // Screens behind the top one stay in the page, hidden from readers.
      element =>
        element.checkVisibility({ opacityProperty: true }) &&
        (element.closest('[aria-hidden=true]')?.clientHeight ?? 0) <
          innerHeight / 2,
    );
    const faults: string[] = [];
    const words: { word: string; box: DOMRect; scroller?: Element }[] = [];
    const scrollers = elements.filter(
      element => getComputedStyle(element).overflowY === 'auto',
    );

    for (const { scrollHeight, clientHeight } of scrollers) {
      if (!scrollingAllowed && scrollHeight > clientHeight + SLACK) {
        faults.push(`${scrollHeight - clientHeight} points need scrolling`);
      }
    }

    for (const element of elements) {
      const scroller = scrollers.find(other => other.contains(element));
      const frame = element.parentElement!.getBoundingClientRect();
      const { position, fontSize } = getComputedStyle(element);

      if (
        element.matches(
          'button, [role=checkbox], [role=radio], [role=switch], [role=tab]',
        ) &&
        !element.closest('[inert]')
      ) {
        const { height, bottom } = element.getBoundingClientRect();
        const name = element.ariaLabel ?? element.textContent;
        if (height < 48 - SLACK) {
          faults.push(`"${name}" is only ${Math.round(height)} high`);
        }
        if (!scroller && bottom > innerHeight + SLACK) {
          faults.push(`"${name}" is below the screen`);
        }
      }
      if (
        element.dataset.testid === 'board' &&
        element.getBoundingClientRect().bottom > frame.bottom + SLACK
      ) {
        faults.push('the board runs under the button');
      }

      for (const node of [...element.childNodes].filter(
        child => child.nodeType === Node.TEXT_NODE,
      )) {
        for (const { 0: word, index } of node.textContent!.matchAll(
          /[\p{L}\d]+/gu,
        )) {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const [box, ...rest] = range.getClientRects();
          if (rest.some(other => Math.abs(other.top - box.top) > SLACK)) {
            faults.push(`"${word}" breaks mid-word`);
          }
          const [left, right] =
            position === 'absolute'
              ? [0, innerWidth]
              : [Math.max(0, frame.left), Math.min(innerWidth, frame.right)];
          if (
            word.length > 1 &&
            (box.left < left - SLACK || box.right > right + SLACK)
          ) {
            faults.push(`"${word}" sticks out`);
          }
          // The font's line box is far taller than its letters.
          const height = parseFloat(fontSize) * 0.8;
          words.push({
            word,
            scroller,
            box: new DOMRect(
              box.x,
              box.y + (box.height - height) / 2,
              box.width,
              height,
            ),
          });
        }
      }
    }

    words.forEach(({ word, box, scroller }, index) => {
      const covering = words
        .slice(index + 1)
        .find(
          other =>
            other.scroller === scroller &&
            Math.min(box.right, other.box.right) -
              Math.max(box.left, other.box.left) >
              SLACK &&
            Math.min(box.bottom, other.box.bottom) -
              Math.max(box.top, other.box.top) >
              SLACK,
        );
      if (covering) {
        faults.push(`"${word}" overlaps "${covering.word}"`);
      }
    });
    return words.length ? faults : ['nothing is drawn'];
  }, mayScroll);
}
