import { openURL } from 'expo-linking';

import publisherLinks from '../../config/links.json';
import type { DocumentName } from '../type/settings';

/** The only code that opens a link. Resolves to false when no link is set or it cannot be opened. */
export async function openPublisherLink(name: DocumentName): Promise<boolean> {
  if (publisherLinks[name] === '') return false;
  return openURL(publisherLinks[name]).then(
    () => true,
    () => false,
  );
}
