import { rm } from 'node:fs/promises';
import path from 'node:path';
import { bundleServer } from '@pipfold/functions/build/bundle';
import { LOOPBACK, PROJECT_ID, urlsAt } from '../addresses';
import { startDesk } from '../desk/startDesk';
import { devServices } from '../server/devServices';
import { signInToken } from '../server/signInToken';
import { callFunction } from './callables';
import { printServerLog, startEmulators } from './emulators';
import { fromRoot, stackFolder } from './paths';
import { freeOffset } from './ports';

type BackendOptions = {
  offset: number;
  /** The address at which devices reach this computer. Any but loopback opens the stack to them. */
  publicHost?: string;
  /** Where data is kept between runs. Without one, it ends with the stack. */
  dataFolder?: string;
  onCrash?: (error: Error) => void;
};

/** Starts the desk, and the emulators with the dev entry of the server in them. */
export async function startBackend(options: BackendOptions) {
  const { offset, publicHost = LOOPBACK, dataFolder, onCrash } = options;
  const folder = stackFolder(offset);
  const bundle = { entry: fromRoot('dev/server/index.ts'), folder: path.join(folder, 'server') };
  await bundleServer(bundle);

  const host = publicHost === LOOPBACK ? LOOPBACK : '0.0.0.0';
  const urls = urlsAt(offset);
  const services = devServices(offset, publicHost);
  const sweep = () => callFunction(urls, 'runSweep');
  const desk = await startDesk({
    offset,
    host,
    folder: dataFolder ?? folder,
    sweep,
    signIn: (login) => signInToken(services, login),
  });
  const stopEmulators = await startEmulators({
    offset,
    host,
    serverFolder: bundle.folder,
    serverEnv: { PIPFOLD_PORT_OFFSET: String(offset), PIPFOLD_PUBLIC_HOST: publicHost },
    dataFolder: dataFolder && path.join(dataFolder, 'emulators'),
    onLine: printServerLog,
    onCrash,
  });

  /** Keeps the emulator from starting the jobs that `task` queues, so that `task` can run them. */
  async function withoutTriggers<Result>(task: () => Promise<Result>) {
    const turn = (verb: string) =>
      fetch(`${urls.hub}/functions/${verb}BackgroundTriggers`, { method: 'PUT' });
    await turn('disable');
    return task().finally(() => turn('enable'));
  }
  async function reset() {
    const database = `${urls.firestore}/emulator/v1/projects/${PROJECT_ID}/databases/(default)`;
    await fetch(`${database}/documents`, { method: 'DELETE' });
    desk.reset();
  }
  async function stop() {
    await stopEmulators();
    await desk.stop();
  }
  return {
    offset,
    publicHost,
    urls,
    services,
    bundle,
    sweep,
    markReady: desk.markReady,
    withoutTriggers,
    reset,
    stop,
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** An empty backend on ports of its own, which leaves nothing behind. */
export async function startThrowawayBackend() {
  const backend = await startBackend({ offset: await freeOffset() });
  backend.markReady();
  async function stop() {
    await backend.stop();
    await rm(stackFolder(backend.offset), { recursive: true });
  }
  return { ...backend, stop };
}
