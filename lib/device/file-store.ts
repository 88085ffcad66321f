/** A file as pickers give it and uploads take it: by address on a phone, by content in a browser. */
export interface FileContent {
  uri: string;
  blob?: Blob;
}

export interface OpenFile extends FileContent {
  sizeBytes: number;
  /** Frees what `uri` holds on to. */
  close(): void;
}

export interface Download {
  /** Under `/api`. */
  path: string;
  token: string;
  signal: AbortSignal;
}

/** Files kept on the device between launches. A key is a plain file name. */
export interface FileStore {
  keys(): Promise<string[]>;
  keep(key: string, content: FileContent): Promise<void>;
  /** A download that fails keeps nothing. */
  download(key: string, source: Download): Promise<void>;
  open(key: string, mime: string): Promise<OpenFile | null>;
  remove(keys: string[]): Promise<void>;
}
