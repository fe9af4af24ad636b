import { exportDevWeb } from '@pipfold/dev/stack/app';

export default async function buildApp() {
  if (!process.env.PIPFOLD_E2E_REUSE) await exportDevWeb();
}
