import { chooseDocument, type PickedDocument } from './document-choice';

export function pickDocument(maxBytes: number): Promise<PickedDocument | null> {
  return chooseDocument(maxBytes, (asset) => asset.file!);
}
