/** Text kept on the device between launches. */
export interface Storage {
  keys(prefix: string): Promise<string[]>;
  getMany(keys: string[]): Promise<(string | undefined)[]>;
  set(key: string, value: string): Promise<void>;
  /** Reads and rewrites one value as a single step, even with a second browser tab at work. */
  update(key: string, rewrite: (stored: string | undefined) => string): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export async function readJson<Value>(storage: Storage, key: string): Promise<Value | null> {
  const [text] = await storage.getMany([key]);
  return text === undefined ? null : (JSON.parse(text) as Value);
}

export async function readAllJson<Value>(storage: Storage, prefix: string): Promise<Value[]> {
  const texts = await storage.getMany(await storage.keys(prefix));
  return texts.flatMap((text) => (text === undefined ? [] : [JSON.parse(text) as Value]));
}
