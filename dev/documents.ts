import { randomUUID } from 'node:crypto';

import { uploadForm } from '@/lib/api/upload-form';
import type { GroupDocument } from '@/shared/records/kinds/documents';

import { type Seat, stamp } from './person';

/** A one-page PDF that shows a line of plain ASCII text. */
export function samplePdf(line = 'Ticket'): Buffer<ArrayBuffer> {
  const drawing = `BT /F1 20 Tf 40 240 Td (${line}) Tj ET`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 420 298]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>>',
    `<</Length ${drawing.length}>>\nstream\n${drawing}\nendstream`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  ];
  let body = '%PDF-1.4\n';
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [position, object] of objects.entries()) {
    index += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${position + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${body.length}`;
  return Buffer.from(`${body}${index}${trailer}\n%%EOF\n`);
}

/** `fields` may also fix the `id`, `writeId` and `updatedAt`. */
export function uploadDocument(
  seat: Seat,
  fields: Record<string, string> = {},
  content: BlobPart = samplePdf(),
): Promise<GroupDocument> {
  return seat.api.post(
    `${seat.path}/documents`,
    uploadForm(
      { uri: '', name: 'file', mime: 'application/octet-stream', blob: new Blob([content]) },
      { id: randomUUID(), ...stamp(), title: 'Ticket', ...fields },
    ),
  );
}

export function downloadDocument(serverUrl: string, seat: Seat, id: string): Promise<Response> {
  return fetch(`${serverUrl}/api${seat.path}/documents/${id}/file`, {
    headers: { Authorization: `Bearer ${seat.person.token}` },
  });
}
