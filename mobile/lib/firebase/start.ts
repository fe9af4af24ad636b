import { initializeApp } from 'firebase/app';
import * as authSdk from 'firebase/auth';
import * as firestoreSdk from 'firebase/firestore';
import * as functionsSdk from 'firebase/functions';
import type { AppConfig } from '../config';
import { authPersistence } from './authPersistence';

export function startFirebase({ firebase: options, functionsRegion }: AppConfig) {
  const app = initializeApp(options);
  return {
    auth: authSdk.initializeAuth(app, { persistence: authPersistence }),
    firestore: firestoreSdk.getFirestore(app),
    functions: functionsSdk.getFunctions(app, functionsRegion),
    /** For `onFirebaseStart`: importing these itself would pull them into the first bundle. */
    sdk: { auth: authSdk, firestore: firestoreSdk, functions: functionsSdk },
  };
}

export type StartedFirebase = ReturnType<typeof startFirebase>;
