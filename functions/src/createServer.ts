import type { InputOf, OperationName, OutputOf } from '@pipfold/domain/operations';
import { delay } from 'es-toolkit';
import { account } from './account';
import { audiences } from './audiences';
import { automations } from './automations';
import { campaigns } from './campaigns';
import { channels } from './channels';
import { counter } from './counter';
import { coupons } from './coupons';
import { erasure } from './erasure';
import { inbox } from './inbox';
import { links } from './links';
import { media } from './media';
import { members } from './members';
import { pips } from './pips';
import { places } from './places';
import { reports } from './reports';
import { staff } from './staff';
import { openContext, type Context } from './core/context';
import { dispatch, type Caller } from './core/dispatch';
import type { Area, Handlers } from './core/handler';
import { runJob } from './core/jobRunner';
import type { Services } from './core/services';
import { eachDue, runSweeps, type Sweep } from './core/sweep';

// Sweeps run in this order: a campaign goes live before anything that depends on it.
const areas: Area[] = [
  account,
  channels,
  staff,
  places,
  media,
  members,
  audiences,
  links,
  inbox,
  campaigns,
  pips,
  coupons,
  counter,
  automations,
  reports,
  erasure,
];

// Spread one by one so that an operation without a handler is a type error.
const handlers: Handlers = {
  ...account.handlers,
  ...audiences.handlers,
  ...automations.handlers,
  ...campaigns.handlers,
  ...channels.handlers,
  ...counter.handlers,
  ...coupons.handlers,
  ...erasure.handlers,
  ...inbox.handlers,
  ...links.handlers,
  ...media.handlers,
  ...members.handlers,
  ...pips.handlers,
  ...places.handlers,
  ...reports.handlers,
  ...staff.handlers,
};

const jobs = areas.flatMap((area) => area.jobs ?? []);

const resumeJobs: Sweep = (context) =>
  eachDue(context.db.jobs.where('dueAt', '<=', context.now), ({ id }) => runJob(context, jobs, id));

const sweeps = [...areas.flatMap((area) => area.sweeps ?? []), resumeJobs];

// A function is throttled once it has answered, so a push gets this long to leave first.
const BACKGROUND_GRACE_MS = 250;

/** The whole server, with no transport around it. */
export function createServer(services: Services) {
  async function serve(caller: Caller, name: OperationName, input: unknown) {
    const context = await openContext(services);
    const answer = await dispatch(context, handlers, caller, name, input);
    await Promise.race([context.background.settled(), delay(BACKGROUND_GRACE_MS)]);
    return answer;
  }

  async function runToEnd(task: (context: Context) => Promise<void>) {
    const context = await openContext(services);
    await task(context);
    await context.background.settled();
  }

  return {
    serve,
    /** `serve`, for callers whose input is typed. */
    call: serve as <Name extends OperationName>(
      caller: Caller,
      name: Name,
      input: InputOf<Name>,
    ) => Promise<OutputOf<Name>>,
    runJob: (jobId: string) => runToEnd((context) => runJob(context, jobs, jobId)),
    resumeJobs: () => runToEnd(resumeJobs),
    sweep: () => runToEnd((context) => runSweeps(context, sweeps)),
  };
}
