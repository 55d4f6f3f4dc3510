// Builds each phone's release bundle with Metro and Hermes, and checks it.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {relative} from 'node:path';

const MOST_BYTES = 4_300_000;
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const run = (command, ...args) =>
  execFileSync(command, args, {stdio: 'inherit'});

mkdirSync('out/bundles', {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundle = `out/bundles/${platform}.js`;
  run(
    process.execPath,
    'node_modules/react-native/cli.js',
    ...`bundle --platform ${platform} --dev false --minify true --entry-file index.js`.split(
      ' ',
    ),
    ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
  );
  run(
    `node_modules/hermes-compiler/hermesc/${HERMESC}`,
    ...['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle],
  );

  const {sources} = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const strays = sources
    .map(source => relative('.', source))
    .filter(path => /^(dev|test)\b|\breact-native-web\b/.test(path));
  const {size} = statSync(bundle);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB minified`);
  if (strays.length > 0) {
    throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  }
  if (size > MOST_BYTES) {
    throw new Error(`The ${platform} bundle is over ${MOST_BYTES / 1e6} MB`);
  }
}
