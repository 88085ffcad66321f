const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  amountMinor: 99_999_999,
  peoplePerGroup: 50,
  recordsPerKind: 20_000,
  groupNameLength: 40,
  personNameLength: 60,
  titleLength: 200,
  noteLength: 20_000,
  jsonBodyBytes: 256 * 1024,
  fileBytes: 20 * MEGABYTE,
  importBytes: 10 * MEGABYTE,
  recordsPerPage: 1000,
} as const;

export function megabytes(bytes: number): number {
  return bytes / MEGABYTE;
}

export function bytesIn(megabyteCount: number): number {
  return megabyteCount * MEGABYTE;
}
