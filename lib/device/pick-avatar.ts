import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { Refusal } from '@/shared/errors';

import { takeOverCopy } from './passing-files';
import { type PickedFile, pickPhoto } from './pick-file';

const SHORT_SIDE_PIXELS = 320;

/** The photo is drawn afresh, which makes it small and drops where and when it was taken. */
export async function pickAvatar(): Promise<Omit<PickedFile, 'sizeBytes'> | null> {
  const photo = await pickPhoto({ allowsEditing: true, aspect: [1, 1] });
  if (!photo) return null;
  const original = await ImageManipulator.manipulate(photo.uri)
    .renderAsync()
    .catch(() => {
      throw new Refusal('file_type_refused', { accepted: 'JPEG, PNG' });
    });
  const small = await ImageManipulator.manipulate(original)
    .resize({ [original.width < original.height ? 'width' : 'height']: SHORT_SIDE_PIXELS })
    .renderAsync();
  const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  const uri = await takeOverCopy(saved.uri);
  const blob = Platform.OS === 'web' ? await (await fetch(uri)).blob() : undefined;
  return { uri, blob, name: 'avatar.jpg', mime: 'image/jpeg' };
}
