import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const directories = process.env.PATH.split(delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => join(directory, name)),
  ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      `PATH contains none of ${EXECUTABLE_NAMES.join(
        ', ',
      )}. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

/** Playwright launch options for the system Chromium, without background networking. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--no-first-run',
  ],
};
