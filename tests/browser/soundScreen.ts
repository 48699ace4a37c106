import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

const AXE = readFileSync('node_modules/axe-core/axe.min.js', 'utf8');
const AXE_OPTIONS = { runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'], resultTypes: ['violations'] };

export const NARROW = { width: 320, height: 640 };

/** Runs in the page: text that leaves the screen sideways or is cut by its own box, and targets too small for a thumb. */
export function layoutFaults() {
  const faults = [];
  for (const element of document.querySelectorAll('body *')) {
    const box = element.getBoundingClientRect();
    if (box.width === 0 || element.closest('[aria-hidden="true"], svg')) continue;
    const name = element.getAttribute('aria-label') ?? element.textContent;
    const hasText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.textContent.trim());
    const isTarget = element.matches('button, [role=button], [role=radio], [role=switch], [role=tab], [role=checkbox]');
    if ((hasText || isTarget) && (box.left < -1 || box.right > innerWidth + 1)) faults.push(`off screen: ${name}`);
    if (hasText && element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1) faults.push(`cut short: ${name}`);
    if (isTarget && Math.min(box.width, box.height) < 43.5) faults.push(`small target: ${name}`);
  }
  return faults;
}

export async function expectSoundScreen(page, name) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(`${AXE};0`);
  const violations = await page.evaluate(async (options) => {
    const { violations } = await window.axe.run(options);
    return violations.flatMap((rule) => rule.nodes.map((node) => `${rule.id}: ${node.html.slice(0, 200)}`));
  }, AXE_OPTIONS);
  expect(violations, `${name}: accessibility`).toEqual([]);

  const usual = page.viewportSize();
  await page.setViewportSize(NARROW);
  await expect.poll(() => page.evaluate(layoutFaults), { message: `${name}: layout at 320` }).toEqual([]);
  await page.setViewportSize(usual);
}
