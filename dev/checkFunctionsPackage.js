// Installs and loads a copy of functions/ outside the repository, as a deploy does.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const listLockedVersions = lockfilePath =>
  Object.entries(JSON.parse(readFileSync(lockfilePath, 'utf8')).packages)
    .filter(([location]) => location.includes('node_modules/'))
    .map(([location, { version }]) => `${location.split('node_modules/').at(-1)}@${version}`);

const testedVersions = new Set(listLockedVersions('package-lock.json'));
const untestedVersions = listLockedVersions('functions/package-lock.json').filter(
  version => !testedVersions.has(version),
);
if (untestedVersions.length > 0) {
  throw new Error(
    `Run "npm run lock:functions". Untested versions: ${untestedVersions.join(', ')}`,
  );
}

const copyDirectory = mkdtempSync(path.join(os.tmpdir(), 'mendstep-functions-'));
try {
  cpSync('functions', copyDirectory, {
    recursive: true,
    filter: source => path.basename(source) !== 'node_modules',
  });
  // The entry imports some modules lazily, so load each one.
  const modulePaths = readdirSync(path.join(copyDirectory, 'src'), { recursive: true })
    .filter(file => file.endsWith('.js'))
    .map(file => path.join('src', file));
  execFileSync('npm', ['ci', '--loglevel=error'], { cwd: copyDirectory, stdio: 'inherit' });
  for (const modulePath of ['index.js', ...modulePaths])
    await import(path.join(copyDirectory, modulePath));
  console.log(`functions: installs alone and loads ${modulePaths.length} modules`);
} finally {
  rmSync(copyDirectory, { recursive: true });
}
