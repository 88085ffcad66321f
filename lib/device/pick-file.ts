import { getDocumentAsync } from 'expo-document-picker';
import { File as PhoneFile } from 'expo-file-system';
import {
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { FileContent } from './file-store';
import { takeOverCopy } from './passing-files';

export interface PickedFile extends FileContent {
  name: string;
  /** What the picker claims. Only the server's look at the content counts. */
  mime: string;
  sizeBytes: number;
}

interface PickerAsset {
  uri: string;
  mimeType?: string;
  file?: Blob;
}

async function picked(asset: PickerAsset, name: string): Promise<PickedFile> {
  const { mimeType, file } = asset;
  const uri = await takeOverCopy(asset.uri);
  // On Android a picker's own figure describes the original, and not the file at `uri`.
  const sizeBytes = (file ?? new PhoneFile(uri)).size;
  return { uri, name, sizeBytes, mime: mimeType || 'application/octet-stream', blob: file };
}

/** Each picker resolves with null if the user backs out. */
export async function pickDocument(mimeTypes: string[]): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets ?? [];
  return asset ? picked(asset, asset.name) : null;
}

const PHOTO_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.8,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

async function pickedPhoto({ assets }: ImagePickerResult): Promise<PickedFile | null> {
  const [asset] = assets ?? [];
  return asset ? picked(asset, asset.fileName ?? 'photo.jpg') : null;
}

export async function pickPhoto(options?: ImagePickerOptions): Promise<PickedFile | null> {
  return pickedPhoto(await launchImageLibraryAsync({ ...PHOTO_OPTIONS, ...options }));
}

export async function takePhoto(): Promise<PickedFile | 'denied' | null> {
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? pickedPhoto(await launchCameraAsync(PHOTO_OPTIONS)) : 'denied';
}
