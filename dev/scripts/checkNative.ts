import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import {
  buildBundle,
  compileBytecode,
  MAX_BYTECODE_BYTES,
  OUTPUT_DIRECTORY,
  type Platform,
  PLATFORMS,
  runReactNative,
} from './nativeBuild';

// Checks what can be checked of the phone builds without a platform SDK.

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'bench'];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, unknown> }>;
  project: Record<Platform, unknown>;
}

function checkAutolinking(platform: Platform, { dependencies, project }: AutolinkingConfig): void {
  if (!project[platform]) throw new Error(`No native project found for platform=${platform}`);
  const packageNames = Object.keys(dependencies);
  const unlinkedNames = packageNames.filter((name) => !dependencies[name].platforms[platform]);
  if (unlinkedNames.length > 0) throw new Error(`Not autolinked on platform=${platform}: ${unlinkedNames.join(', ')}`);
  console.log(`${platform}: ${packageNames.length} native packages autolink`);
}

function checkCodegen(platform: Platform): void {
  runReactNative([
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    path.join(OUTPUT_DIRECTORY, `codegen-${platform}`),
  ]);
  console.log(`${platform}: codegen succeeded`);
}

function checkBundle(platform: Platform): string {
  const { bundlePath, sourceMapPath } = buildBundle(platform);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources
    .map((source) => path.relative('.', source))
    .filter((source) => DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]) || /\.test\.tsx?$/.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The bundle for platform=${platform} contains development code: ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: the release bundle has ${sources.length} modules and no development code`);
  return bundlePath;
}

function checkBytecode(platform: Platform, bundlePath: string): void {
  const sizeBytes = compileBytecode(platform, bundlePath);
  if (sizeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(
      `Bytecode for platform=${platform} has sizeBytes=${sizeBytes}, expected at most ${MAX_BYTECODE_BYTES}`
    );
  }
  console.log(`${platform}: Hermes bytecode is ${(sizeBytes / 1e6).toFixed(2)} MB`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const autolinkingConfig: AutolinkingConfig = JSON.parse(runReactNative(['config']));
for (const platform of PLATFORMS) {
  checkAutolinking(platform, autolinkingConfig);
  checkCodegen(platform);
  checkBytecode(platform, checkBundle(platform));
}
