import { getDocumentAsync } from 'expo-document-picker';

/** The image picker's web version would refuse the whole choice over one file that is no picture. */
export async function openGallery(limit: number): Promise<string[]> {
  const { assets } = await getDocumentAsync({ type: 'image/*', multiple: limit > 1, base64: false });
  return assets?.map((asset) => asset.uri) ?? [];
}
