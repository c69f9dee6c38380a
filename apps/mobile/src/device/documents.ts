import { File } from 'expo-file-system';
import { chooseDocument, type PickedDocument } from './document-choice';

/** Null when the owner cancels. */
export function pickDocument(maxBytes: number): Promise<PickedDocument | null> {
  return chooseDocument(maxBytes, (asset) => new File(asset.uri));
}
