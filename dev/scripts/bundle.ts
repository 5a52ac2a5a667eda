// Builds the release JavaScript of both platforms as Gradle and Xcode do, without their SDKs.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { listDevSources } from './dev-sources';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

function buildBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const devSources = listDevSources(
    JSON.parse(readFileSync(sourceMapPath, 'utf8')),
    PROJECT_DIRECTORY,
  );
  if (devSources.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains ${devSources.join(', ')}`,
    );
  }

  const hermescPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform]!,
  );
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${path.relative(PROJECT_DIRECTORY, bytecodePath)}: ${sizeMb} MB`,
  );
}

// These bundles are a check and are never installed, so the example address is sufficient.
process.loadEnvFile(path.join(PROJECT_DIRECTORY, '.env.example'));
buildBundle('android');
buildBundle('ios');
