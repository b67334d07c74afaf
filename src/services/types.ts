import type {
  AppleCredential,
  GoogleCredential,
  ServerConnection,
  Session,
} from '@wortfarbe/api-client';
import type { Database } from '@wortfarbe/dictionary';
import type { ThemePreference } from '../theme';

export interface Speaker {
  /** Resolves to whether a German voice that needs no network is installed. Never rejects. */
  checkVoice(): Promise<boolean>;
  /** Interrupts the current utterance. `rate` is a multiplier from 0.5 to 1.5. */
  speak(text: string, rate: number): Promise<void>;
  /** Opens the voice installer. Absent where the platform has none. */
  installVoice?: () => Promise<void>;
}

export interface LayoutDirection {
  /** Stores the direction for the next start. */
  setRtl(isRtl: boolean): void;
  restartApp(): void;
}

/** The text size that the user chose for the device. */
export interface FontScaleSetting {
  /** Returns a multiplier; 1 is the default size. */
  getFontScale: () => number;
  /** Calls `listener` when the multiplier may have changed. Returns the unsubscriber. */
  subscribe: (listener: () => void) => () => void;
}

export type HapticFeedback = 'success' | 'error' | 'selection';

export interface Haptics {
  trigger(feedback: HapticFeedback): void;
}

export interface TokenStorage {
  /** Resolves to null if nothing is stored. Rejects if the storage cannot be read now. */
  load(): Promise<Session | null>;
  save(session: Session): Promise<void>;
  clear(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** Each function resolves to null if the user cancels, and is absent if it is not configured. */
export interface IdentityProvider {
  requestGoogleCredential?: () => Promise<GoogleCredential | null>;
  requestAppleCredential?: () => Promise<AppleCredential | null>;
}

/** Everything that touches the device. Each entry point passes its own implementations to App. */
export interface Services {
  /** Called again on retry. Rejects if no valid dictionary can be opened. */
  openDictionary(): Promise<Database>;
  /** Creates the file if it is absent. Never deletes or overwrites it. */
  openUserDatabase(): Promise<Database>;
  speaker: Speaker;
  layoutDirection: LayoutDirection;
  fontScaleSetting: FontScaleSetting;
  haptics: Haptics;
  /** `baseUrl` is empty in a build without a server, which offers no sign-in. */
  server: ServerConnection;
  tokenStorage: TokenStorage;
  networkMonitor: NetworkMonitor;
  identityProvider: IdentityProvider;
  /** Opens `url` in the browser. */
  openUrl(url: string): Promise<void>;
  /** BCP 47 tags, most preferred first. */
  getDeviceLanguageTags(): string[];
  isScreenReaderEnabled(): Promise<boolean>;
  hideSplashScreen(): Promise<void>;
  /** Applies the theme to the keyboard, native menus and system bars. Absent in a browser. */
  setNativeTheme?: (preference: ThemePreference) => void;
  appVersion: string;
}
