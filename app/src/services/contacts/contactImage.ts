import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ContactImage } from './phoneContacts';

/** iOS stores a contact's image as PNG, and Android passes it in a message of 1 MB at most. */
const WIDTH_PIXELS = 720;

export async function toContactImage(uri: string): Promise<ContactImage> {
  const context = ImageManipulator.manipulate(uri).resize({ width: WIDTH_PIXELS });
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
  } finally {
    image.release();
    context.release();
  }
}
