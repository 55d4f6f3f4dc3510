// Renders every app icon and launch image from MARK_SVG.
import {chromium} from '@playwright/test';
import {writeFileSync} from 'node:fs';
import {runnerImport} from 'vite';
import {launchOptions} from './chromium.mjs';

const {MARK_SVG} = (await runnerImport('./src/assets/mark.ts')).module;
const {tokensOf} = (await runnerImport('./src/themes/tokens.ts')).module;
const {accent, card} = tokensOf('lagoon', 'light').colors;

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Kempt/Images.xcassets';
const DENSITY_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();

/** Writes a PNG of `size` by `size` pixels. `markRatio` is the mark's width over `size`. */
async function renderIcon(
  path,
  {size, markRatio, color = accent, background = 'none', radiusPercent = 0},
) {
  const padding = (size * (1 - markRatio)) / 2;
  await page.setViewportSize({width: size, height: size});
  await page.setContent(`<body style="margin: 0">
    <div style="display: grid; padding: ${padding}px; color: ${color};
      background: ${background}; border-radius: ${radiusPercent}%">${MARK_SVG}</div>`);
  await page.screenshot({
    path,
    omitBackground: background === 'none' || radiusPercent > 0,
  });
}

for (const [density, scale] of Object.entries(DENSITY_SCALES)) {
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const legacyIcon = {size: 48 * scale, markRatio: 0.75, background: card};
  await renderIcon(`${mipmapDirectory}/ic_launcher.png`, {
    ...legacyIcon,
    radiusPercent: 22,
  });
  await renderIcon(`${mipmapDirectory}/ic_launcher_round.png`, {
    ...legacyIcon,
    radiusPercent: 50,
  });
  await renderIcon(`${mipmapDirectory}/ic_launcher_foreground.png`, {
    size: 108 * scale,
    markRatio: 0.48,
  });
  await renderIcon(
    `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
    {size: 24 * scale, markRatio: 0.92, color: 'white'},
  );
}

await renderIcon(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, {
  size: 1024,
  markRatio: 0.72,
  background: card,
});
for (const scheme of ['light', 'dark']) {
  for (const scale of [2, 3]) {
    await renderIcon(
      `${IOS_ASSETS}/LaunchMark.imageset/${scheme}@${scale}x.png`,
      {
        size: 84 * scale,
        markRatio: 1,
        color: tokensOf('lagoon', scheme).colors.accent,
      },
    );
  }
}
await browser.close();

writeFileSync(
  'dev/favicon.svg',
  `${MARK_SVG.replaceAll('currentColor', accent)}\n`,
);
