// A deploy uploads functions/ alone, so it needs a lockfile with the versions that the tests ran.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

const rootLockfile = JSON.parse(readFileSync('package-lock.json', 'utf8'));
const installedPackages = Object.entries(rootLockfile.packages).filter(
  ([location, { link }]) => location.startsWith('node_modules/') && !link,
);
writeFileSync(
  'functions/package-lock.json',
  JSON.stringify({ ...rootLockfile, packages: Object.fromEntries(installedPackages) }),
);
// npm keeps the locked versions that functions/package.json needs, and prunes the rest.
execFileSync('npm', ['install', '--prefix=functions', '--package-lock-only'], { stdio: 'inherit' });
