/** Shipped code may import only these, so a new HTTP client or SDK fails without being listed. */
const ALLOWED_PACKAGES = [
  '@expo-google-fonts/poppins/\\w+',
  '@expo/vector-icons/Ionicons',
  '@noble/hashes/(sha3|utils)\\.js',
  '@react-native-async-storage/async-storage',
  '@react-native-community/slider',
  '@react-navigation/(native|native-stack|bottom-tabs)',
  '@reduxjs/toolkit',
  'bignumber\\.js',
  'date-fns/\\w+',
  'expo',
  'expo-(constants|crypto|font|linear-gradient|network|splash-screen|status-bar)',
  'formik',
  'nanoid',
  'react',
  'react-native',
  'react-native-(dialog|draggable-flatlist|paper|reanimated|safe-area-context|svg)',
  'react-native-gesture-handler(/ReanimatedSwipeable)?',
  'react-redux',
  'unicode-segmenter/grapheme',
  'valibot',
];

/** Exports of allowed packages that could load a URL, open a link or reach native code. */
const RESTRICTED_EXPORTS = [
  {
    name: 'react-native',
    importNames: [
      'Clipboard',
      'Image',
      'ImageBackground',
      'Linking',
      'NativeModules',
      'Networking',
      'Share',
      'TurboModuleRegistry',
      'default',
    ],
  },
  { name: '@react-navigation/native', importNames: ['Link', 'useLinkProps', 'useLinkTo'] },
  { name: 'expo', allowImportNames: ['registerRootComponent'] },
  { name: 'expo-clipboard', allowImportNames: ['getStringAsync'] },
  { name: 'expo-crypto', allowImportNames: ['getRandomBytes'] },
  { name: 'expo-font', allowImportNames: ['useFonts'] },
  { name: 'expo-linking', allowImportNames: ['openURL'] },
  {
    name: 'expo-network',
    allowImportNames: ['addNetworkStateListener', 'getNetworkStateAsync', 'NetworkState'],
  },
  { name: 'react-native-svg', allowImportNames: ['Path', 'Rect', 'Svg'] },
];

/** Network APIs, and the global objects through which they could be reached. */
const RESTRICTED_GLOBALS = [
  'Audio',
  'EventSource',
  'Image',
  'RTCPeerConnection',
  'SharedWorker',
  'WebSocket',
  'WebTransport',
  'Worker',
  'XMLHttpRequest',
  'document',
  'expo',
  'fetch',
  'frames',
  'global',
  'globalThis',
  'location',
  'module',
  'navigator',
  'open',
  'parent',
  'require',
  'self',
  'top',
  'window',
];

const RESTRICTED_SYNTAX = [
  { selector: 'ImportExpression', message: 'A dynamic import bypasses the package allow-list.' },
  {
    selector:
      'JSXAttribute[name.name=/^(href|src|source|dataDetectorTypes?)$/], Property[key.name=/^(href|uri)$/]',
    message: 'This property can load or open a URL.',
  },
  {
    selector:
      "CallExpression[callee.name='openURL']:not([arguments.0.object.name='publisherLinks']), ImportSpecifier[imported.name='openURL'][local.name!='openURL']",
    message: 'openURL accepts only an entry of config/links.json.',
  },
];

function buildIsolationRules({ extraPackages = [], extraSyntax = [] }) {
  const message = 'See docs/read-only.md.';
  const allowedPackages = [...ALLOWED_PACKAGES, ...extraPackages].join('|');
  return {
    'no-restricted-imports': [
      'error',
      {
        paths: RESTRICTED_EXPORTS,
        patterns: [{ regex: `node_modules|^(?!\\.|(${allowedPackages})$)`, message }],
      },
    ],
    'no-restricted-globals': ['error', ...RESTRICTED_GLOBALS.map((name) => ({ name, message }))],
    'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, ...extraSyntax],
    'no-console': 'error',
    'no-eval': 'error',
    'no-new-func': 'error',
  };
}

module.exports = { buildIsolationRules };
