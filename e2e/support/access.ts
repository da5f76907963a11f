import {expect, type Page} from '@playwright/test';
import axe from 'axe-core';

declare global {
  interface Window {
    axe?: typeof axe;
  }
}

/** Lets the page draw what has just changed. */
export const nextFrame = (page: Page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });

async function showTheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({colorScheme});
  // The app follows the device; the console has a switch.
  await page
    .locator('.switch button', {
      hasText: colorScheme === 'dark' ? 'Σκούρο' : 'Φωτεινό',
    })
    .evaluateAll(found => (found as HTMLElement[])[0]?.click());
  await nextFrame(page);
  const ground = await page.evaluate(
    () => getComputedStyle(document.body).backgroundColor,
  );
  expect(ground === 'rgb(0, 0, 0)' ? 'dark' : 'light').toBe(colorScheme);
}

/** What axe finds in dark and in light. A theme changes only colours, so the second needs only the rules on colour. */
export async function axeFindings(page: Page) {
  if (await page.evaluate(() => !window.axe)) {
    await page.evaluate(axe.source);
  }
  const findings = [];
  for (const [colorScheme, rules] of [
    ['light', {runOnly: ['color-contrast', 'link-in-text-block']}],
    ['dark', {}],
  ] satisfies ['light' | 'dark', axe.RunOptions][]) {
    await showTheme(page, colorScheme);
    const found = await page.evaluate(async options => {
      const {violations} = await window.axe!.run({
        ...options,
        resultTypes: ['violations'],
      });
      return violations.flatMap(({id, impact, nodes}) =>
        nodes.map(node => ({id, impact, html: node.html.slice(0, 300)})),
      );
    }, rules);
    findings.push(...found.map(finding => ({...finding, colorScheme})));
  }
  return findings;
}

/** Measures the page, or its topmost dialog, and names whatever is cut off, overlapped, split mid-word or out of reach. */
export function layoutFaults(page: Page, smallestTarget: number) {
  return page.evaluate(target => {
    /** What the screen's and a card's padding take from a line. A word that is wider than the rest has to break. */
    const padding = 56;
    const smallestScrollingShare = 0.3;
    const slack = 1.5;

    const faults = new Set<string>();
    const report = (fault: string, words: string | null) =>
      faults.add(`${fault}: ${words?.trim().slice(0, 50)}`);
    const shown = (element: Element) =>
      element.checkVisibility({visibilityProperty: true}) &&
      !element.closest('svg, option, textarea, .skip, .unseen') &&
      element.getBoundingClientRect().width > 1;
    const scope =
      [...document.querySelectorAll('[role=dialog], dialog[open]')].at(-1) ??
      document.body;
    const ancestry = (element: Element | null): Element[] =>
      element ? [element, ...ancestry(element.parentElement)] : [];
    const scrolls = (overflow: string) => /auto|scroll/.test(overflow);

    /** Text must stay inside whatever clips it or draws a border round it, as far out as what scrolls. */
    function edgesAround(element: Element) {
      const edges = {
        left: -Infinity,
        right: Infinity,
        top: -Infinity,
        bottom: Infinity,
      };
      let [scrollsAcross, scrollsDown] = [false, false];
      for (const box of ancestry(element)) {
        const style = getComputedStyle(box);
        scrollsAcross ||= scrolls(style.overflowX);
        // A preview of a few lines opens the whole text.
        scrollsDown ||= scrolls(style.overflowY) || +style.webkitLineClamp > 1;
        if (
          style.overflowX === 'visible' &&
          style.borderRightWidth === '0px' &&
          box !== document.body
        ) {
          continue;
        }
        const {left, right, top, bottom} = box.getBoundingClientRect();
        if (!scrollsAcross) {
          edges.left = Math.max(edges.left, left);
          edges.right = Math.min(edges.right, right);
        }
        if (!scrollsDown) {
          edges.top = Math.max(edges.top, top);
          edges.bottom = Math.min(edges.bottom, bottom);
        }
      }
      return edges;
    }

    const lines: {line: DOMRect; node: Node; layer?: Element}[] = [];
    const walker = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const element = node.parentElement!;
      if (!node.textContent!.trim() || !shown(element)) {
        continue;
      }
      const layer = ancestry(element).find(box => {
        const {overflowX, overflowY, position, webkitLineClamp} =
          getComputedStyle(box);
        return (
          scrolls(overflowX + overflowY) ||
          position === 'absolute' ||
          +webkitLineClamp > 1
        );
      });
      const piecesOf = ({0: words, index}: RegExpExecArray) => {
        range.setStart(node, index);
        range.setEnd(node, index + words.length);
        return [...range.getClientRects()].filter(({width}) => width);
      };
      // An address may break anywhere.
      const prose = node.textContent!.replace(/\S*[@/]\S+/g, address =>
        '-'.repeat(address.length),
      );
      for (const word of prose.matchAll(/[\p{L}\d]+/gu)) {
        const pieces = piecesOf(word);
        const whole = pieces.reduce((sum, {width}) => sum + width, 0);
        if (pieces.length > 1 && whole < innerWidth - padding) {
          report('Split mid-word', word[0]);
        }
      }
      const pieces = [...node.textContent!.matchAll(/\S+/g)].flatMap(piecesOf);
      const edges = edgesAround(element);
      for (const {x, y, width, height} of pieces) {
        // The font's box is taller than its letters.
        const line = new DOMRect(x, y + height / 4, width, height / 2);
        lines.push({line, node, layer});
        if (
          line.left < edges.left - slack ||
          line.right > edges.right + slack ||
          line.top < edges.top - slack ||
          line.bottom > edges.bottom + slack
        ) {
          report('Cut off', node.textContent);
        }
      }
    }

    for (const [index, {line, node, layer}] of lines.entries()) {
      const other = lines
        .slice(index + 1)
        .find(
          next =>
            next.layer === layer &&
            next.line.left < line.right - slack &&
            next.line.right > line.left + slack &&
            next.line.top < line.bottom &&
            next.line.bottom > line.top,
        );
      if (other) {
        report('Overlapped', `${node.textContent} / ${other.node.textContent}`);
      }
    }

    for (const box of scope.querySelectorAll('div')) {
      if (
        box.scrollHeight > box.clientHeight + slack &&
        scrolls(getComputedStyle(box).overflowY) &&
        box.clientHeight < innerHeight * smallestScrollingShare
      ) {
        report(`Only ${box.clientHeight} px to scroll in`, box.textContent);
      }
    }

    if (document.documentElement.scrollWidth > innerWidth) {
      report('Wider than the window', location.pathname);
    }

    const controls = scope.querySelectorAll(
      'button, a[href], input, select, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
    );
    for (const control of [...controls].filter(shown)) {
      const name = control.ariaLabel ?? control.textContent;
      if (control.matches(':disabled, [aria-disabled=true]')) {
        continue;
      }
      control.scrollIntoView({block: 'center', inline: 'center'});
      const {x, y, width, height} = control.getClientRects()[0]!;
      const reached = [0.5, 0.25, 0.75].some(share =>
        control.contains(
          document.elementFromPoint(x + width * share, y + height * share),
        ),
      );
      if (!reached) {
        report('Out of reach', name);
      } else if (Math.min(width, height) < target - slack) {
        report('Too small to tap', name);
      }
    }
    return [...faults];
  }, smallestTarget);
}
