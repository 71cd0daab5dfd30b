import type { BundledMarket } from '../type/market';

export const MAINNET_CHAIN_ID = 1;

export const COMPTROLLER_ADDRESS = '0x3d9819210a31b4961b30ef54be2aed79b9c9cd3b';

/** Its oracle price values accrued COMP. */
export const CCOMP_ADDRESS = '0x70e36f6bf80a52b3b46b3af8e106cc0ed743e8e4';

/** SAI is not stable: the oracle fixes it far from one dollar. */
// prettier-ignore
export const BUNDLED_MARKETS: readonly BundledMarket[] = [
  { cTokenAddress: '0xe65cdb6479bac1e22340e4e755fae7e509ecd06c', name: 'AAVE', symbol: 'AAVE', underlyingDecimals: 18, isStable: false },
  { cTokenAddress: '0x6c8c6b02e7b2be14d4fa6022dfd6d75921d90e4e', name: 'BAT', symbol: 'BAT', underlyingDecimals: 18, isStable: false },
  { cTokenAddress: '0x70e36f6bf80a52b3b46b3af8e106cc0ed743e8e4', name: 'COMP', symbol: 'COMP', underlyingDecimals: 18, isStable: false },
  { cTokenAddress: '0x5d3a536e4d6dbd6114cc1ead35777bab948e3643', name: 'DAI', symbol: 'DAI', underlyingDecimals: 18, isStable: true },
  { cTokenAddress: '0x4ddc2d193948926d02f9b1fe9e1daa0718270ed5', name: 'ETH', symbol: 'ETH', underlyingDecimals: 18, isStable: false },
  { cTokenAddress: '0x7713dd9ca933848f6819f38b8352d9a15ea73f67', name: 'FEI', symbol: 'FEI', underlyingDecimals: 18, isStable: true },
  { cTokenAddress: '0xface851a4921ce59e912d19329929ce6da6eb0c7', name: 'LINK', symbol: 'LINK', underlyingDecimals: 18, isStable: false },
  { cTokenAddress: '0x95b4ef2869ebd94beb4eee400a99824bf5dc325b', name: 'MKR', symbol: 'MKR', underlyingDecimals: 18, isStable: false },
  { cTokenAddress: '0x158079ee67fce2f58472a96584a73c7ab9ac95c1', name: 'REP', symbol: 'REP', underlyingDecimals: 18, isStable: false },
  { cTokenAddress: '0xf5dce57282a584d2746faf1593d3121fcac444dc', name: 'SAI', symbol: 'SAI', underlyingDecimals: 18, isStable: false },
  { cTokenAddress: '0x4b0181102a0112a2ef11abee5563bb4a3176c9d7', name: 'SUSHI', symbol: 'SUSHI', underlyingDecimals: 18, isStable: false },
  { cTokenAddress: '0x12392f67bdf24fae0af363c24ac620a2f67dad86', name: 'TUSD', symbol: 'TUSD', underlyingDecimals: 18, isStable: true },
  { cTokenAddress: '0x35a18000230da775cac24873d00ff85bccded550', name: 'UNI', symbol: 'UNI', underlyingDecimals: 18, isStable: false },
  { cTokenAddress: '0x39aa39c021dfbae8fac545936693ac917d5e7563', name: 'USDC', symbol: 'USDC', underlyingDecimals: 6, isStable: true },
  { cTokenAddress: '0x041171993284df560249b57358f931d9eb7b925d', name: 'USDP', symbol: 'USDP', underlyingDecimals: 18, isStable: true },
  { cTokenAddress: '0xf650c3d88d12db855b8bf7d11be6c55a4e07dcc9', name: 'USDT', symbol: 'USDT', underlyingDecimals: 6, isStable: true },
  { cTokenAddress: '0xc11b1268c1a384e55c48c2391d8d480264a3a7f4', name: 'WBTC (legacy)', symbol: 'WBTC', underlyingDecimals: 8, isStable: false },
  { cTokenAddress: '0xccf4429db6322d5c611ee964527d42e5d685dd6a', name: 'WBTC', symbol: 'WBTC', underlyingDecimals: 8, isStable: false },
  { cTokenAddress: '0x80a2ae356fc9ef4305676f7a3e2ed04e12c33946', name: 'YFI', symbol: 'YFI', underlyingDecimals: 18, isStable: false },
  { cTokenAddress: '0xb3319f5d18bc0d84dd1b4825dcde5d5f7266d407', name: 'ZRX', symbol: 'ZRX', underlyingDecimals: 18, isStable: false },
];

export const MARKETS_BY_ADDRESS: ReadonlyMap<string, BundledMarket> = new Map(
  BUNDLED_MARKETS.map((market) => [market.cTokenAddress, market]),
);
