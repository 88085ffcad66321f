import type { PickedFile } from '../device/pick-file';

/** A multipart body with the file under `file`. The text fields go first, so the server has them early. */
export function uploadForm(
  { uri, name, mime, blob }: Omit<PickedFile, 'sizeBytes'>,
  fields: Record<string, string> = {},
): FormData {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  if (blob) form.append('file', blob, name);
  // React Native's FormData streams a file from such a description.
  else form.append('file', { uri, name, type: mime } as unknown as Blob);
  return form;
}
