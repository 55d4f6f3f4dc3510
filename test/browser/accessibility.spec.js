import AxeBuilder from '@axe-core/playwright';
import {expect, test} from './fixtures';
import {SCREENS} from './screens';

async function findViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations.map(
    ({id, nodes}) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
  );
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({colorScheme});

    for (const screen of SCREENS) {
      test(`${screen.name} has no axe violations`, async ({
        page,
        showScreen,
      }) => {
        await showScreen(screen);
        expect(await findViolations(page)).toEqual([]);
      });
    }
  });
}
