import type { Area } from '../core/handler';
import { resetCode } from './memberCode';
import { registerDevice } from './registerDevice';
import { requestCode } from './requestCode';
import { renameJob, saveProfile } from './saveProfile';
import { verifyCode } from './verifyCode';

export const account = {
  handlers: {
    requestCode,
    verifyCode,
    'account.serverTime': ({ now }) => Promise.resolve(now),
    'account.saveProfile': saveProfile,
    'account.registerDevice': registerDevice,
    'account.resetCode': resetCode,
  },
  jobs: [renameJob],
} satisfies Area;
