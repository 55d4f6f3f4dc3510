// Regenerates the README screenshots from the sample data.
import {chromium} from '@playwright/test';
import {createServer} from 'vite';
import {launchOptions} from './chromium.mjs';
import {createUser} from './user.mjs';

const OUTPUT_DIRECTORY = 'docs/screenshots';

const SCREENSHOTS = [
  {name: 'today', tab: 'Today'},
  {name: 'care-item', tab: 'Today', buttons: [/^Haircut/]},
  {name: 'composer', tab: 'Today', buttons: [/^Gel nails/, 'Message']},
  {name: 'event', tab: 'Events', buttons: [/^Winter concert/]},
  {name: 'budget', tab: 'Budget', colorScheme: 'dark'},
];

const server = await createServer({logLevel: 'error'});
await server.listen();
const browser = await chromium.launch(launchOptions);

for (const {name, colorScheme = 'light', ...route} of SCREENSHOTS) {
  const page = await browser.newPage({
    baseURL: server.resolvedUrls.local[0],
    viewport: {width: 390, height: 844},
    deviceScaleFactor: 1.5,
    colorScheme,
  });
  const user = createUser(page);
  await page.clock.install({time: new Date('2027-01-07T08:00')});
  await page.goto('/?sample');
  await user.followRoute(route);
  await user.waitForAnimations();
  await page.screenshot({path: `${OUTPUT_DIRECTORY}/${name}.png`});
  await page.close();
}

await browser.close();
await server.close();
