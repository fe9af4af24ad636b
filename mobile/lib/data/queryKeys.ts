import type { OperationName } from '@pipfold/domain/operations';
import type { Circle } from '@pipfold/domain/places/geo';
import type { ListRead, Read } from './specs';

/** Every query key. A key is made of what is asked for, so equal requests share one cache entry. */
export const queryKeys = {
  once: (read: Read | null) => ['once', read] as const,
  live: (read: Read | null) => ['live', read] as const,
  pages: (read: ListRead | null) => ['pages', read] as const,
  nearby: (listing: string, circle: Circle) => ['nearby', listing, circle] as const,
  till: (channelId: string) => ['till', channelId] as const,
  operation: (name: OperationName, input: unknown) => ['operation', name, input] as const,
  operationPages: (name: OperationName, input: unknown) => ['operationPages', name, input] as const,
};
