import type { AnalysisService } from '../features/analysis/analysis-service';
import type { OwnerServices } from '../features/owner/services';
import type { PaperMenuServices } from '../features/paper-menu/services';
import type { DatabaseFile } from '../storage/sql-connection';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

/** The platform's keychain. On iOS its values outlive a reinstall. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

export type HapticFeedback = 'success' | 'warning' | 'error';

export interface Display {
  /** Raises the brightness and keeps the screen awake until `stopPresentation`. */
  startPresentation(): Promise<void>;
  stopPresentation(): Promise<void>;
}

export interface Speech {
  /** The BCP 47 tags of the installed voices. */
  listVoiceLanguages(): Promise<string[]>;
  /** Resolves when the speech ends or is stopped. */
  speakText(text: string, languageTag: string): Promise<void>;
  stopSpeech(): Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  shareHtmlAsPdf(html: string): Promise<void>;
  printHtml(html: string): Promise<void>;
}

export interface Localization {
  /** BCP 47 tags, most preferred first. */
  listLanguageTags(): string[];
  /** The layout direction of the running process. */
  isRightToLeft: boolean;
  /** Stores the layout direction for the next launch. */
  setRightToLeft(isRightToLeft: boolean): void;
}

export interface SystemActions {
  openSettings(): Promise<void>;
  openDialer(phoneNumber: string): Promise<void>;
  readClipboardText(): Promise<string>;
  restartApp(): Promise<void>;
}

/** Everything outside the JavaScript process. Each entry point passes its own implementation to `App`. */
export interface AppServices {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  clock: Clock;
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  analysis: AnalysisService;
  secureStore: SecureStore;
  databaseFile: DatabaseFile;
  connectivity: Connectivity;
  dialogs: Dialogs;
  playHaptic(feedback: HapticFeedback): void;
  display: Display;
  speech: Speech;
  sharing: Sharing;
  localization: Localization;
  system: SystemActions;
  owner: OwnerServices;
  paperMenu: PaperMenuServices;
}
