// Checks the output of `expo export --source-maps` for development code, and against the size limit.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'artifacts/phone';
const MAX_IOS_SIZE_BYTES = 6_700_000;

/** Source map paths are relative to the project root, with a leading slash. */
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|test|e2e|bench|scripts|node_modules\/(sql\.js|idb-keyval|react-native-web))\/|^\/?src\/.*\.test\.tsx?$/;

interface PlatformMetadata {
  bundle: string;
  assets: { path: string }[];
}

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function measureBytes(relativePaths: string[]): number {
  return [...new Set(relativePaths)]
    .map((relativePath) => statSync(path.join(EXPORT_DIRECTORY, relativePath)).size)
    .reduce((sum, sizeBytes) => sum + sizeBytes, 0);
}

function checkPlatform(platform: string, { bundle, assets }: PlatformMetadata): void {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  // If the format of the paths changed, the pattern would match nothing and the check would always pass.
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(', ')}`);
  }

  if (!bundle.endsWith('.hbc')) {
    console.warn(`${platform}: exported with --no-bytecode, so the size is not checked`);
    return;
  }
  const bytecodeBytes = measureBytes([bundle]);
  const assetBytes = measureBytes(assets.map((asset) => asset.path));
  const totalBytes = bytecodeBytes + assetBytes;
  console.log(`${platform}: ${bytecodeBytes} bytes of bytecode + ${assetBytes} of assets = ${totalBytes}`);
  if (platform === 'ios' && totalBytes > MAX_IOS_SIZE_BYTES) {
    throw new Error(`The ios export has ${totalBytes} bytes, which exceeds ${MAX_IOS_SIZE_BYTES}`);
  }
}

const { fileMetadata } = readExportedJson<{ fileMetadata: Record<'ios' | 'android', PlatformMetadata> }>(
  'metadata.json',
);
checkPlatform('android', fileMetadata.android);
checkPlatform('ios', fileMetadata.ios);
