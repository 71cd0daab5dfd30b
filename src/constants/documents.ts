import type { DocumentName } from '../type/settings';

interface BundledDocument {
  title: string;
  sections: { heading: string; body: string }[];
}

export const DISCLAIMER =
  'Plimsoll is an independent tool, not affiliated with the Compound protocol. Its figures are for information and are not financial advice. Prices can move, and a position can be liquidated, between two refreshes.';

export const DOCUMENTS: Record<DocumentName, BundledDocument> = {
  privacy: {
    title: 'Privacy policy',
    sections: [
      {
        heading: 'Plimsoll collects nothing',
        body: 'There is no account, no analytics and no Plimsoll server. The app only reads public data. It can’t sign anything or move funds, and it never needs a private key or a recovery phrase. If you paste one by mistake, the field is cleared at once.',
      },
      {
        heading: 'What stays on your device',
        body: 'Your watchlist, labels, settings and latest figures. They are kept out of cloud backups, so a lost phone means adding your addresses again. Clear all data, in Settings, removes them. The clipboard is read only when you tap Paste.',
      },
      {
        heading: 'What the endpoint sees',
        body: 'To read the chain, Plimsoll asks one Ethereum endpoint. Its operator sees your device’s IP address, the addresses you watch and when you look. It could link them together or pass them on. Your labels are never sent.',
      },
      {
        heading: 'Which endpoint that is',
        body: 'By default it is ethereum-rpc.publicnode.com, run by Allnodes under its own privacy terms. You can choose another in Settings, including your own node. Plimsoll never switches operator by itself.',
      },
      {
        heading: 'An endpoint can lie',
        body: 'Plimsoll checks its sums against Compound’s own, but both come through the same endpoint. A dishonest one could send false figures that agree with each other. Use one that you trust.',
      },
    ],
  },
  support: {
    title: 'Support',
    sections: [
      {
        heading: 'My position isn’t shown',
        body: 'Plimsoll reads Compound v2 on Ethereum mainnet, not Compound III or other chains. A loan held through a smart wallet belongs to that wallet’s address, so add that one.',
      },
      {
        heading: 'The figures won’t refresh',
        body: 'Check your connection, then tap Test in Settings. If the endpoint is down or limiting requests, enter another. Your last figures stay on screen with their age.',
      },
      {
        heading: 'The health factor reads “Incomplete”',
        body: 'A market couldn’t be read, or the sums didn’t match Compound’s own. Plimsoll then shows no number, because it could look safer than the position is. Refresh, or try another endpoint.',
      },
      {
        heading: '“Liquidatable” with a high health factor',
        body: 'A debt in a retired market can be liquidated in full at any health factor. The Borrow tab names the market.',
      },
      {
        heading: 'Reporting a problem',
        body: 'Use the contact details on the page where you got the app. Give the app version and the block number from Overview. Nobody who helps you needs your private key or recovery phrase.',
      },
    ],
  },
};
