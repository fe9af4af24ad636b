import type { PushService } from '@pipfold/domain/inbox/push';
import type { AppConfig } from './config';
import type { StartedFirebase } from './firebase/start';

/** An image that has been picked and compressed. */
export interface MediaFile {
  uri: string;
  base64: string;
}

export interface MediaStore {
  /** `path` is the id of the channel that the image belongs to. Resolves with its URL. */
  upload(file: MediaFile, path: string): Promise<string>;
  remove(url: string): Promise<void>;
}

/** A button on the sign-in screen that signs in without a mailed code. */
export interface SignInShortcut {
  label: string;
  getToken(): Promise<string>;
}

/** All that the app needs from outside. An entry point hands in real ones or stand-ins. */
export interface AppServices {
  config: AppConfig;
  /** While `available` is false no push can arrive, and the app does not ask for permission. */
  push: Pick<PushService, 'register'> & { available: boolean };
  media: MediaStore;
  /** Runs once Firebase has loaded, before anything uses it. */
  onFirebaseStart?(firebase: StartedFirebase): void;
  signInShortcuts?: SignInShortcut[];
}

let provided: AppServices | undefined;

export function provideServices(services: AppServices) {
  provided = services;
}

export function services() {
  if (!provided) throw new Error('Services are only available under <AppRoot>.');
  return provided;
}
