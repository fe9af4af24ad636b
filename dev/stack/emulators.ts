import { existsSync, unwatchFile, watchFile } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { LOOPBACK, PROJECT_ID, portsAt } from '../addresses';
import { emulatorEnv } from './emulatorEnv';
import { fromRoot, stackFolder } from './paths';
import { findOnPath } from './programs';
import { startService, type Stop } from './service';
import { SetupError } from './SetupError';

const RULES = 'firestore.rules';

type EmulatorOptions = {
  offset: number;
  host?: string;
  /** A built server inside the stack's folder. Without one, only Auth and Firestore start. */
  serverFolder?: string;
  serverEnv?: Record<string, string>;
  /** Where data is loaded from and saved to. Without one, it ends with the emulators. */
  dataFolder?: string;
  onLine?: (line: string) => void;
  onCrash?: (error: Error) => void;
};

function firebaseConfig({ offset, host = LOOPBACK, serverFolder }: EmulatorOptions) {
  const ports = portsAt(offset);
  return {
    firestore: { rules: RULES },
    functions: serverFolder && { source: path.relative(stackFolder(offset), serverFolder) },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
      ui: { enabled: false },
      // Each server test file has a project of its own.
      singleProjectMode: false,
    },
  };
}

/** Settings under which the Firebase CLI makes no outside call and sees nobody's login. */
async function offlineCliEnv(offset: number, scratch: string) {
  await mkdir(path.join(scratch, 'configstore'));
  await writeFile(
    path.join(scratch, 'configstore', 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
  return {
    ...emulatorEnv(offset),
    XDG_CONFIG_HOME: scratch,
    // The CLI finds its hub through a temporary file named after the project, which stacks share.
    TMPDIR: scratch,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    VSCODE_WEBHOOK_PORT: String(portsAt(offset).closed),
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '90',
    FUNCTIONS_EMULATOR_PARALLEL: '6',
  };
}

export async function requireEmulatorTools(): Promise<void> {
  if (!findOnPath('firebase')) {
    throw new SetupError('The Firebase CLI is missing: run `npm install -g firebase-tools@14`.');
  }
  if ((await execa('java', ['-version'], { reject: false })).failed) {
    throw new SetupError('Java is missing: the Firestore emulator needs Java 17 or later on PATH.');
  }
}

/** Passes on what the server logs and what the emulators complain of, without their chatter. */
export function printServerLog(line: string) {
  const isChatter = /"severity":"DEBUG"/.test(line);
  if (/^> |Failed to|Error/.test(line) && !isChatter) console.error(line);
}

export async function startEmulators(options: EmulatorOptions): Promise<Stop> {
  const { offset, serverFolder, serverEnv, dataFolder, onLine, onCrash } = options;
  await requireEmulatorTools();
  const folder = stackFolder(offset);
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'firebase.json'), JSON.stringify(firebaseConfig(options)));
  // A config file cannot point above its own folder, so the rules are mirrored into it.
  const mirrorRules = () => copyFile(fromRoot(RULES), path.join(folder, RULES));
  await mirrorRules();

  const args = ['--project', PROJECT_ID, '--non-interactive'];
  args.push('--only', serverFolder ? 'auth,firestore,functions' : 'auth,firestore');
  if (dataFolder) args.push('--export-on-exit', dataFolder);
  if (dataFolder && existsSync(dataFolder)) args.push('--import', dataFolder);

  const scratch = await mkdtemp(path.join(tmpdir(), 'pipfold-'));
  const stop = await startService({
    name: 'The Firebase emulators',
    command: ['firebase', 'emulators:start', ...args],
    cwd: folder,
    env: { ...(await offlineCliEnv(offset, scratch)), ...serverEnv },
    logFile: path.join(folder, 'emulators.log'),
    readyLine: /All emulators ready/,
    onLine,
    onCrash,
  });
  const onRulesChange = () => void mirrorRules().catch(console.error);
  watchFile(fromRoot(RULES), { interval: 500 }, onRulesChange);

  return async () => {
    unwatchFile(fromRoot(RULES), onRulesChange);
    await stop();
    await rm(scratch, { recursive: true, force: true });
  };
}
