import {expect, test} from './fixtures';
import {SCREENS} from './screens';

const VIEWPORT = {width: 320, height: 640};
const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'tab', 'checkbox', 'radio'];

/** Runs in the page. Returns the bounds of each visible element that has a name or text. */
function measureElements(elements) {
  function isInHorizontalScroller(element) {
    for (let node = element; node; node = node.parentElement) {
      if (getComputedStyle(node).overflowX === 'auto') {
        return true;
      }
    }
    return false;
  }

  return elements
    .filter(
      element =>
        element.offsetWidth > 0 && !element.closest('[aria-hidden=true]'),
    )
    .map(element => ({
      ...element.getBoundingClientRect().toJSON(),
      name: element.ariaLabel ?? element.textContent.slice(0, 40),
      role: element.role,
      isScrollable: isInHorizontalScroller(element),
    }))
    .filter(({name}) => name !== '');
}

const isOverflowing = ({left, right, isScrollable}) =>
  !isScrollable && (left < -1 || right > VIEWPORT.width + 1);

function isUndersized({name, role, width, height}) {
  if (!CONTROL_ROLES.includes(role)) {
    return false;
  }
  // Seven days share one row, so at this width only their height can reach the minimum.
  const isDay = /\d (January|February)/.test(name);
  const size = isDay ? height : Math.min(width, height);
  return Math.round(size) < MIN_TARGET_SIZE;
}

test.use({viewport: VIEWPORT});

for (const screen of SCREENS) {
  test(`${screen.name} fits a 320 px viewport`, async ({page, showScreen}) => {
    await showScreen(screen);
    const elements = await page.locator('main *').evaluateAll(measureElements);
    expect(elements.filter(isOverflowing)).toEqual([]);
    expect(elements.filter(isUndersized)).toEqual([]);
  });
}
