import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect } from './fixtures';

/** Findings about react-native-web's output, for code that is correct on a phone. */
const WEB_ONLY_FINDINGS = [
  // VoiceOver and TalkBack announce the value text of any control. ARIA allows it only on range widgets.
  /^aria-allowed-attr: <button [^>]*aria-valuetext=/,
  // A switch row is one element on a phone. In a browser, the hidden Switch inside it is a focusable checkbox.
  /^nested-interactive: <div [^>]*role="switch"/,
  // A phone's screen reader scrolls any ScrollView. A browser needs a tab stop in one that holds only text.
  /^scrollable-region-focusable: /,
];

const listSeriousFindings = async (builder: AxeBuilder) => {
  // The app has no frames, so legacy mode saves the extra page in which axe would merge their results.
  const { violations } = await builder.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`))
    .filter((finding) => !WEB_ONLY_FINDINGS.some((pattern) => pattern.test(finding)));
};

/** Needs the theme setting `system`. It polls, because text has a low contrast while it fades in. */
export const expectNoSeriousFinding = async (page: Page) => {
  const createBuilder = () => new AxeBuilder({ page }).options({ resultTypes: ['violations'] });

  await page.emulateMedia({ colorScheme: 'light' });
  await expect.poll(() => listSeriousFindings(createBuilder()), 'light theme').toEqual([]);

  // The themes differ only in their colors.
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => listSeriousFindings(createBuilder().withRules(['color-contrast'])), 'dark theme').toEqual([]);
};
