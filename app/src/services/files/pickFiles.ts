import { getDocumentAsync } from 'expo-document-picker';
import { UIImagePickerPreferredAssetRepresentationMode, launchImageLibraryAsync } from 'expo-image-picker';
import type { LocalFile } from '../api/transport';

export interface PickedFile extends LocalFile {
  name: string;
  size?: number;
}

/** Empty if the user cancels. */
export async function pickDocuments(): Promise<PickedFile[]> {
  return (await getDocumentAsync({ multiple: true, base64: false })).assets ?? [];
}

export async function pickPhotos(most: number): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
    // Otherwise iOS hands over HEIC.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map(({ uri, mimeType, fileName, fileSize }) => ({
    uri,
    mimeType,
    name: fileName ?? 'photo.jpg',
    size: fileSize,
  }));
}
