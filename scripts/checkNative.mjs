// All of a phone build that needs no SDK: release bundles, Hermes bytecode, autolinking, codegen.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const HERMES_FOLDERS = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };

const hermesc = path.resolve(
  'node_modules/hermes-compiler/hermesc',
  HERMES_FOLDERS[process.platform],
  'hermesc',
);
const output = mkdtempSync(path.join(tmpdir(), 'wlc-native-'));

function reactNative(...args) {
  const cli = path.resolve('node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cli, ...args], { cwd: 'frontend', encoding: 'utf8' });
}

const { dependencies } = JSON.parse(readFileSync('frontend/package.json', 'utf8'));
const nativeLibraries = Object.keys(dependencies).filter(
  name => name !== 'react-native' && existsSync(`node_modules/${name}/android`),
);
const linked = JSON.parse(reactNative('config')).dependencies;

for (const platform of PLATFORMS) {
  const unlinked = nativeLibraries.filter(name => !linked[name]?.platforms[platform]);
  assert.deepEqual(unlinked, [], `Not autolinked for ${platform}`);

  const generated = path.join(output, `${platform}-codegen`);
  reactNative('codegen', '--platform', platform, '--outputPath', generated);
  const specs = readdirSync(generated, { recursive: true }).filter(file =>
    /Spec.*\.(h|java)$/.test(file),
  );
  assert.ok(specs.length > 0, `Codegen wrote no specs for ${platform}`);

  const bundle = path.join(output, `${platform}.bundle`);
  reactNative(
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundle,
  );
  execFileSync(hermesc, ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle]);
  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${nativeLibraries.length} libraries linked, ${specs.length} specs generated, ${megabytes} MB of bytecode`,
  );
}
rmSync(output, { recursive: true });
