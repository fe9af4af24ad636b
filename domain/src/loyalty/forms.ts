import { z } from 'zod';
import { line, refusedAs } from '../fields';

export const LOYALTY_LIMITS = {
  pointsPerVisit: 1000,
  threshold: 1_000_000,
  adjustment: 100_000,
  reasonLength: 120,
} as const;

const threshold = z.int().min(1).max(LOYALTY_LIMITS.threshold).nullable();

export const loyaltyForm = z
  .object({
    pointsPerVisit: z.int().min(0).max(LOYALTY_LIMITS.pointsPerVisit),
    silverAt: threshold,
    goldAt: threshold,
  })
  .refine(({ silverAt, goldAt }) => silverAt === null || goldAt === null || goldAt > silverAt, {
    ...refusedAs('tierOrder'),
    path: ['goldAt'],
  });

export const adjustmentForm = z.object({
  direction: z.enum(['add', 'deduct']),
  points: z.int().min(1).max(LOYALTY_LIMITS.adjustment),
  reason: line(1, LOYALTY_LIMITS.reasonLength),
});

export const pointsChange = ({
  direction,
  points,
}: Omit<z.infer<typeof adjustmentForm>, 'reason'>) => (direction === 'add' ? points : -points);
