import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { discardTemporaryFile } from './temporary-files';

export interface PickedDocument {
  name: string;
  bytes: Uint8Array;
}

/** Its message is written for the owner. */
class DocumentTooLargeError extends Error {
  override name = 'DocumentTooLargeError';

  constructor(fileName: string, maxBytes: number) {
    super(`${fileName} is too large. Choose a file of up to ${Number((maxBytes / 2 ** 20).toPrecision(3))} MB.`);
  }
}

/** Every kind of file is offered, since phones file a CSV under many types. The size is checked before reading. */
export async function chooseDocument(
  maxBytes: number,
  open: (asset: DocumentPickerAsset) => Pick<Blob, 'size' | 'arrayBuffer'>,
): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  try {
    const file = open(asset);
    if (file.size > maxBytes) throw new DocumentTooLargeError(asset.name, maxBytes);
    return { name: asset.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  } finally {
    discardTemporaryFile(asset.uri);
  }
}
