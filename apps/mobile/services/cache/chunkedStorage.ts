import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android cannot read a row over 2 MB. A UTF-16 code unit takes at most 3 bytes, so a chunk stays below that. */
const CHUNK_LENGTH = 600_000;
/** Overwrites a chunk that a longer value left behind. Trailing white space is valid JSON. */
const PADDING_CHUNK = ' ';

interface StringStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

function splitIntoChunks(json: string): string[] {
  const chunks: string[] = [];
  for (let start = 0, end = 0; start < json.length; start = end) {
    end = start + CHUNK_LENGTH;
    // A surrogate pair that is cut in two does not survive the encoding to UTF-8.
    if ((json.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    chunks.push(json.slice(start, end));
  }
  return chunks;
}

/** Stores a JSON value of up to `budgetBytes` as several rows, and refuses a larger one. */
export function createChunkedStorage(budgetBytes: number): StringStorage {
  const getChunkKeys = (key: string): string[] =>
    Array.from({ length: Math.ceil(budgetBytes / CHUNK_LENGTH) }, (_, index) => `${key}/${index}`);

  return {
    async getItem(key) {
      const rows = await AsyncStorage.multiGet(getChunkKeys(key));
      return rows.map(([, chunk]) => chunk ?? '').join('') || null;
    },
    async setItem(key, value) {
      const byteCount = new TextEncoder().encode(value).length;
      if (byteCount > budgetBytes) {
        throw new RangeError(`${key} has ${byteCount} bytes, which exceeds its budget of ${budgetBytes}`);
      }
      const chunks = splitIntoChunks(value);
      await AsyncStorage.multiSet(
        getChunkKeys(key).map((chunkKey, index) => [chunkKey, chunks[index] ?? PADDING_CHUNK]),
      );
    },
    removeItem: (key) => AsyncStorage.multiRemove(getChunkKeys(key)),
  };
}
