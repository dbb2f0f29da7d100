import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const TOUCH_TARGET = 44;
const CONTROLS =
  'button, input, select, textarea, [role=button], [role=tab], [role=switch], [role=checkbox], [role=menuitem]';

function smallTargets({ selector, least }) {
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
    .map((control) => ({ name: control.ariaLabel ?? control.textContent, box: control.getBoundingClientRect() }))
    .filter(({ box }) => box.width > 0 && Math.round(Math.min(box.width, box.height)) < least)
    .map(({ name, box }) => `"${name}" is only ${Math.round(box.width)} by ${Math.round(box.height)}`);
}

/** axe's serious and critical findings on the page as it stands, and every control too small for a thumb. */
export async function accessibilityProblems(page) {
  // The preview's sandbox runs no scripts, so axe would wait on it forever.
  const { violations } = await new AxeBuilder({ page }).exclude('iframe').setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 300)}`),
    );
  return [...findings, ...(await page.evaluate(smallTargets, { selector: CONTROLS, least: TOUCH_TARGET }))];
}

export async function expectAccessible(page) {
  expect(await accessibilityProblems(page)).toEqual([]);
}
