import { z } from 'zod';
import { line, timeZone } from '../fields';
import { operation } from '../operation';
import { CARD_THEMES, CATEGORIES } from './model';

export const channelForm = z.object({
  name: line(2, 60),
  category: z.enum(CATEGORIES),
  theme: z.enum(CARD_THEMES),
  address: line(0, 120),
  area: line(1, 160),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  timeZone,
  currency: z.string().regex(/^[A-Z]{3}$/),
});

export const channelOperations = {
  'channels.create': operation('signedIn', channelForm).returning<{ channelId: string }>(),
};
