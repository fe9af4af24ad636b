import { fitsUpload, IMAGE_LIMITS } from '@pipfold/domain/media/model';
import { refuse } from '@pipfold/domain/refusals';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import type { MediaFile } from '../services';

const MAY_BE_TRANSPARENT = /png|webp|gif|svg/;

const unreadable = () => refuse('imageUnreadable');

async function compress({ uri, width, height, mimeType = '' }: ImagePickerAsset) {
  const { side } = IMAGE_LIMITS;
  const edit = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > side)
    edit.resize(width > height ? { width: side } : { height: side });
  // JPEG would blacken a transparent background, and Safari cannot write WebP.
  const format = MAY_BE_TRANSPARENT.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  return (await edit.renderAsync()).saveAsync({ format, compress: 0.85, base64: true });
}

/** Lets the user choose an image, and makes it small enough to upload. Null if they cancel. */
export async function pickImage({
  cropSquare,
}: {
  cropSquare: boolean;
}): Promise<MediaFile | null> {
  const picked = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: cropSquare,
    aspect: [1, 1],
  }).catch(unreadable);
  const asset = picked.assets?.[0];
  if (!asset) return null;

  const { uri, base64 = '' } = await compress(asset).catch(unreadable);
  return fitsUpload(base64) ? { uri, base64 } : refuse('imageTooLarge');
}
