import appJson from '../../../app.json';
import { findBundleViolations } from '../../../scripts/audit/findBundleViolations';
import { findConfigViolations } from '../../../scripts/audit/findConfigViolations';

const CLEAN_SOURCES = [
  '__prelude__',
  '/index.ts',
  '/src/gate/sendRequest.ts',
  '/node_modules/axios/index.js',
  '/node_modules/@noble/hashes/sha3.js',
];
const config = appJson.expo;

test('accepts a clean bundle', () => {
  expect(findBundleViolations(CLEAN_SOURCES)).toEqual([]);
});

test('rejects a source map that lists nothing', () => {
  expect(findBundleViolations([])).toHaveLength(1);
});

test.each([
  ['/node_modules/viem/index.js', 'wallet or signing package'],
  ['/node_modules/@walletconnect/core/index.js', 'wallet or signing package'],
  ['/node_modules/formik/node_modules/@noble/curves/secp256k1.js', 'wallet or signing package'],
  ['/node_modules/@sentry/react-native/index.js', 'analytics package'],
  ['/node_modules/expo-updates/index.js', 'over-the-air update package'],
  ['/node_modules/@noble/hashes/pbkdf2.js', 'not needed by Keccak'],
  ['/node_modules/unknown-sdk/index.js', 'not in allowedPackages.json'],
  ['/dev/sampleAccounts.ts', 'not an app source file'],
  ['/test/support/FakeChain.ts', 'not an app source file'],
])('rejects %s', (source, expectedReason) => {
  expect(findBundleViolations([...CLEAN_SOURCES, source])).toEqual([
    `${source}: ${expectedReason}`,
  ]);
});

test('accepts the app config', () => {
  expect(findConfigViolations(config, ['android.permission.ACCESS_WIFI_STATE'])).toEqual([]);
});

test('rejects a permission that a library adds', () => {
  expect(findConfigViolations(config, ['android.permission.CAMERA'])).toEqual([
    expect.stringContaining('CAMERA'),
  ]);
});

test.each([
  ['CAMERA', { android: { ...config.android, permissions: ['android.permission.CAMERA'] } }],
  ['VIBRATE', { android: { ...config.android, blockedPermissions: [] } }],
  ['allowBackup', { android: { ...config.android, allowBackup: true } }],
  ['NSFaceIDUsageDescription', { ios: { infoPlist: { NSFaceIDUsageDescription: 'Unlock' } } }],
  ['RCTAsyncStorageExcludeFromBackup', { ios: {} }],
  ['expo-camera', { plugins: ['expo-camera'] }],
  ['updates.enabled', { updates: { enabled: true } }],
])('rejects a config change that affects %s', (expectedName, changes) => {
  expect(findConfigViolations({ ...config, ...changes }, [])).toContainEqual(
    expect.stringContaining(expectedName),
  );
});
