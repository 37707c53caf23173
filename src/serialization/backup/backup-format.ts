export const FORMAT_NAME = 'family-health-log';
export const FORMAT_VERSION = 1;

/** Every backup's text starts with this, which tells a foreign file from a damaged one. */
export const FORMAT_SIGNATURE = `{"format":"${FORMAT_NAME}"`;

export const BACKUP_LIMITS = {
  /** Profiles, medications, entries and tombstones together. */
  recordCount: 1_000_000,
  profileCount: 1000,
  medicationCount: 10_000,
  fileBytes: 200_000_000,
  textBytes: 500_000_000,
  lineLength: 8_000_000,
  /** The default of the `age` program. scrypt then needs 256 MiB. */
  workFactor: 18,
} as const;

/** Keeps a line below `BACKUP_LIMITS.lineLength` even if every text field is full. */
export const RECORDS_PER_LINE = 500;

export type BackupErrorCode =
  | 'foreignFile'
  | 'newerFormat'
  | 'damagedFile'
  | 'tooLarge'
  | 'passphraseRequired'
  | 'wrongPassphrase'
  | 'excessiveWorkFactor'
  | 'unsupportedEncryption';

/** `message` never contains a record's value. */
export class BackupError extends Error {
  override name = 'BackupError';

  constructor(
    readonly code: BackupErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function assertWithinLimit(name: keyof typeof BACKUP_LIMITS, value: number): void {
  if (value <= BACKUP_LIMITS[name]) return;
  const code = name === 'workFactor' ? 'excessiveWorkFactor' : 'tooLarge';
  throw new BackupError(code, `${name} ${value} exceeds the limit of ${BACKUP_LIMITS[name]}`);
}

/** Whether `bytes` start with `signature`, each character of which is one byte. */
export function hasSignature(bytes: Uint8Array, signature: string): boolean {
  return String.fromCharCode(...bytes.subarray(0, signature.length)) === signature;
}
