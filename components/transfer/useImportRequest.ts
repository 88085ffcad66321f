import { useGroup } from '@/context/GroupContext';
import { useAccount } from '@/context/SessionContext';
import type { Call } from '@/lib/api/transport';
import { uploadForm } from '@/lib/api/upload-form';
import type { PickedFile } from '@/lib/device/pick-file';
import type { ImportOptions, ImportSummary } from '@/shared/transfer/import';

/** A file that the server can read, with what it found before any option was set. */
export interface ChosenFile {
  file: PickedFile;
  summary: ImportSummary;
}

type ImportRequest = (
  file: PickedFile,
  options: Partial<ImportOptions>,
  call: Pick<Call, 'query' | 'onProgress'>,
) => Promise<ImportSummary>;

export const DRY_RUN = { query: { dryRun: 1 } };

const TIMEOUT_MS = 5 * 60_000;

export function useImportRequest(): ImportRequest {
  const { api } = useAccount().replica;
  const { group } = useGroup();
  return (file, options, call) =>
    api.call({
      ...call,
      method: 'POST',
      path: `/groups/${group.id}/import`,
      body: uploadForm(file, { options: JSON.stringify(options) }),
      timeoutMs: TIMEOUT_MS,
    });
}
