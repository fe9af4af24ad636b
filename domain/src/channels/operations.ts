import { z } from 'zod';
import { id, line, refusedAs, timeZone } from '../fields';
import { imageUrl } from '../media/operations';
import { operation } from '../operation';
import { MAX_LATITUDE } from '../places/geo';
import { CARD_THEMES, CATEGORIES } from './model';

export const channelForm = z.object({
  name: line(2, 60),
  category: z.enum(CATEGORIES),
  theme: z.enum(CARD_THEMES),
  area: line(0, 160).refine((area) => area !== '', refusedAs('placeRequired')),
  address: line(0, 120),
  lat: z.number().min(-MAX_LATITUDE).max(MAX_LATITUDE),
  lng: z.number().min(-180).max(180),
  timeZone,
  currency: z.string().regex(/^[A-Z]{3}$/),
});

export type ChannelForm = z.output<typeof channelForm>;

export const channelOperations = {
  'channels.create': operation('signedIn', channelForm).returning<{ channelId: string }>(),
  'channels.update': operation(
    'owner',
    channelForm.extend({ channelId: id, logoUrl: imageUrl.nullable() }),
  ),
};
