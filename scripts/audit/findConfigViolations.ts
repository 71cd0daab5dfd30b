import type { ExpoConfig } from 'expo/config';

const NETWORK_PERMISSION = /^android\.permission\.(INTERNET|ACCESS_(NETWORK|WIFI)_STATE)$/;
const IOS_PERMISSION_KEY = /UsageDescription$|^UIBackgroundModes$/;
/** A config plugin can add any permission, so each one needs a review. */
const REVIEWED_PLUGINS: unknown[] = ['expo-splash-screen'];

/** Expo's Android template declares these. */
const TEMPLATE_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
];

/** `libraryPermissions` are those that Android's manifest merger takes from dependencies. */
export function findConfigViolations(config: ExpoConfig, libraryPermissions: string[]): string[] {
  const { permissions = [], blockedPermissions = [], allowBackup } = config.android ?? {};
  const infoPlist = config.ios?.infoPlist ?? {};

  const violations = [
    ...[...new Set([...permissions, ...TEMPLATE_PERMISSIONS, ...libraryPermissions])]
      .filter((name) => !NETWORK_PERMISSION.test(name) && !blockedPermissions.includes(name))
      .map((name) => `${name} is not a network permission`),
    ...Object.keys(infoPlist)
      .filter((key) => IOS_PERMISSION_KEY.test(key))
      .map((key) => `${key} is not a network permission`),
    ...(config.plugins ?? [])
      .map((plugin) => (Array.isArray(plugin) ? plugin[0] : plugin))
      .filter((name) => !REVIEWED_PLUGINS.includes(name))
      .map((name) => `plugin ${name} has not been reviewed`),
  ];
  if (allowBackup !== false) violations.push('android.allowBackup must be false');
  if (infoPlist.RCTAsyncStorageExcludeFromBackup !== true) {
    violations.push('RCTAsyncStorageExcludeFromBackup must be true');
  }
  if (config.updates?.enabled !== false) violations.push('updates.enabled must be false');
  return violations;
}
