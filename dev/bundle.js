// Builds the release bundles into out/bundle/, and fails if one contains a file of dev/ or test/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { build } from 'vite';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'out/bundle');
const HERMESC_BINARIES = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BINARIES[process.platform],
);

// These bundles are checked and never shipped, so they build without a .env.
process.env.FIREBASE_PROJECT_ID = 'demo-bundle-check';
process.env.FIREBASE_API_KEY = 'bundle-check';

const runCommand = (command, args) =>
  execFileSync(command, args, { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] });

const assertReleaseSources = (bundleName, sourcePaths) => {
  const forbiddenPaths = sourcePaths
    .map(sourcePath => path.relative(ROOT_DIRECTORY, sourcePath))
    .filter(sourcePath => ['dev', 'test'].includes(sourcePath.split(path.sep)[0]));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${bundleName} bundle contains ${forbiddenPaths.join(', ')}`);
  }
};

const buildPhoneBundle = platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ]);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  assertReleaseSources(platform, sources);
  runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`);
};

const buildConsoleBundle = async () => {
  const { output } = await build({
    root: path.join(ROOT_DIRECTORY, 'admin'),
    logLevel: 'error',
    // Not admin/dist, which must never hold a build with the placeholder project above.
    build: { outDir: path.join(OUTPUT_DIRECTORY, 'console') },
  });
  const sources = output.flatMap(file => file.moduleIds ?? []);
  assertReleaseSources('console', sources);
  console.log(`console: ${sources.length} modules`);
};

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildPhoneBundle('ios');
buildPhoneBundle('android');
await buildConsoleBundle();
