/** What the app needs from the device and the outside world. Each entry point supplies its own set. */
export interface Adapters {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  secureStorage: SecureStorage;
  brightness: Brightness;
  sharing: Sharing;
  crashReporter: CrashReporter;
}

/** Encrypted key-value storage. Keys contain only letters, digits, `.`, `-` and `_`. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Brightness {
  maximize(): Promise<void>;
  /** Returns to the level from before `maximize`. */
  restore(): Promise<void>;
}

export interface Sharing {
  shareText(message: string): Promise<void>;
  shareJsonFile(fileName: string, contents: string): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}
