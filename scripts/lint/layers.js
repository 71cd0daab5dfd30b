/** A directory may import only from later layers. Directories in one layer are independent. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['store'],
  ['services'],
  ['compound', 'storage'],
  ['rpc', 'risk'],
  ['gate'],
  ['utils'],
  ['constants'],
  ['type'],
];

const importOrderZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => ({
    target: `src/${directory}`,
    from: LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter((otherDirectory) => otherDirectory !== directory)
      .map((otherDirectory) => `src/${otherDirectory}`),
    message: `src/${directory} may import only from lower layers.`,
  })),
);

const layerZones = [
  ...importOrderZones,
  { target: 'src', from: ['App.tsx', 'index.ts'], message: 'src must not import an entry point.' },
  {
    target: ['src', 'App.tsx', 'index.ts'],
    from: ['dev', 'test', 'bench', 'scripts'],
    message: 'Shipped code must not import development code.',
  },
];

module.exports = { layerZones };
