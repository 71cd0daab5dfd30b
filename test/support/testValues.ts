export const COMPTROLLER = '0x3d9819210a31b4961b30ef54be2aed79b9c9cd3b';
export const CETH = '0x4ddc2d193948926d02f9b1fe9e1daa0718270ed5';
export const CUSDC = '0x39aa39c021dfbae8fac545936693ac917d5e7563';
export const CUSDT = '0xf650c3d88d12db855b8bf7d11be6c55a4e07dcc9';
export const CDAI = '0x5d3a536e4d6dbd6114cc1ead35777bab948e3643';
export const CCOMP = '0x70e36f6bf80a52b3b46b3af8e106cc0ed743e8e4';

/** A test vector of EIP-55. */
export const CHECKSUMMED_ADDRESS = '0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed';

/** Made up: it has a key's shape only. */
export const FAKE_PRIVATE_KEY = '0123456789abcdef'.repeat(4);
export const FAKE_PHRASE_WORDS =
  'apple river stone cloud tiger lemon chair ocean paper green music table'.split(' ');

export const PROPERTY_SEED = 20270108;
