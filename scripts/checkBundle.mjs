// Fails unless a release bundle holds only the app's own code, with its styles and no test login.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const APP_SOURCE_PATTERN =
  /^(src\/(?!.*\/tests\/)|assets\/|(index\.js|app\.json|package\.json|global\.css)$)/;

const readJson = file => JSON.parse(readFileSync(file, 'utf8'));

const bundlePath = process.argv[2];
const code = readFileSync(bundlePath, 'utf8');
const ownSources = readJson(`${bundlePath}.map`)
  .sources.filter(source => path.isAbsolute(source) && !source.includes('/node_modules/'))
  .map(source => path.relative('.', source));
const { password, accounts } = readJson('server/dev/seed/logins.json');
const credentials = [password, ...Object.values(accounts).map(account => account.email)];

// Without this check, a source map with other path prefixes would pass the next one.
assert(ownSources.includes('src/app/App.tsx'), `${bundlePath}.map does not list src/app/App.tsx`);
assert.deepEqual(
  ownSources.filter(source => !APP_SOURCE_PATTERN.test(source)),
  [],
  `${bundlePath} contains modules that are not part of the app`,
);
for (const credential of credentials)
  assert(!code.includes(credential), `${bundlePath} contains the test login "${credential}"`);
assert(code.includes('--night-raised'), `${bundlePath} lacks the compiled styles of global.css`);
