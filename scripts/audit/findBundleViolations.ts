import allowedPackages from './allowedPackages.json';

/** Refused even if someone adds the package to the allow-list. */
const FORBIDDEN_PACKAGES: Record<string, RegExp> = {
  'wallet or signing':
    /wallet|ethers|ethereum|web3|viem|wagmi|^ox$|metamask|ledger|trezor|reown|secp256k1|elliptic|bip3[29]|hdkey|^@scure\/|^@noble\/(?!hashes$)|tweetnacl|secure-store|keychain/,
  analytics:
    /analytics|sentry|amplitude|mixpanel|posthog|firebase|^@segment\/|datadog|bugsnag|appsflyer|insights|telemetry|expo-observe/,
  'over-the-air update': /expo-updates|code-?push|hot-updater|expo-eas-client/,
};

const KECCAK_FILES = /@noble\/hashes\/(sha3|utils)\.js$/;
const PACKAGE_NAME = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;
const APP_FILES = /^\/(index\.ts$|App\.tsx$|src\/|config\/)/;
const BUNDLER_MODULES = /^(\0(polyfill|shim):|__prelude__$)/;

function findSourceViolation(source: string): string | null {
  const packageName = PACKAGE_NAME.exec(source)?.[1];
  if (!packageName) {
    return APP_FILES.test(source) || BUNDLER_MODULES.test(source) ? null : 'not an app source file';
  }

  for (const [category, pattern] of Object.entries(FORBIDDEN_PACKAGES)) {
    if (pattern.test(packageName)) return `${category} package`;
  }
  if (packageName === '@noble/hashes' && !KECCAK_FILES.test(source)) return 'not needed by Keccak';
  return allowedPackages.includes(packageName) ? null : 'not in allowedPackages.json';
}

/** `sources` is the list of that name in a bundle's source map. */
export function findBundleViolations(sources: string[]): string[] {
  if (!sources.includes('/src/gate/sendRequest.ts'))
    return ['the source map does not list the gate'];
  return sources.flatMap((source) => {
    const violation = findSourceViolation(source);
    return violation ? [`${source}: ${violation}`] : [];
  });
}
