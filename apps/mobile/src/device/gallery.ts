import { launchImageLibraryAsync } from 'expo-image-picker';

/** The URIs of what the owner picked; none when cancelled. */
export async function openGallery(limit: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  return assets?.map((asset) => asset.uri) ?? [];
}
