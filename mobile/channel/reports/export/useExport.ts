import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

interface Progress {
  done: number;
  total: number;
}

interface ExportRun {
  onProgress: (progress: Progress) => void;
  /** Aborted when the owner cancels or leaves the screen. No file is offered after that. */
  signal: AbortSignal;
}

/** Makes one file and offers it to the owner. */
export type ExportJob = (run: ExportRun) => Promise<void>;

/** Runs one export at a time. `status` is null while there is nothing to show. */
export function useExport(onDone?: () => void) {
  const [progress, setProgress] = useState<Progress | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const { mutate, reset, isPending, error, variables } = useMutation({
    mutationFn(job: ExportJob) {
      running.current = new AbortController();
      setProgress(null);
      return job({ onProgress: setProgress, signal: running.current.signal });
    },
  });
  const start = (job: ExportJob) => mutate(job, { onSuccess: onDone });

  return {
    start,
    status:
      variables && (isPending || error) ? { progress, error, retry: () => start(variables) } : null,
    cancel() {
      running.current?.abort();
      reset();
    },
  };
}

export type ExportStatus = NonNullable<ReturnType<typeof useExport>['status']>;
