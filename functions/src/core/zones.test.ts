import { addDays, dayOf } from '@pipfold/domain/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { endOfDay, instantAt, startOfDay } from './zones';

it.each([
  ['2027-03-13', '09:00', '2027-03-13T14:00Z'],
  ['2027-03-14', '09:00', '2027-03-14T13:00Z'],
  ['2027-03-14', '02:30', '2027-03-14T07:30Z'],
  ['2027-11-07', '01:30', '2027-11-07T05:30Z'],
])('%s at %s in New York is %s', (day, time, instant) => {
  expect(instantAt(day, time, 'America/New_York')).toBe(Date.parse(instant));
});

it('gives each day exactly the instants that belong to it, clock changes at midnight included', () => {
  const zones = [
    'America/Santiago',
    'America/Havana',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'Europe/London',
  ];
  fc.assert(
    fc.property(fc.constantFrom(...zones), fc.nat(730), (zone, offset) => {
      const day = addDays('2026-01-01', offset);
      const [start, end] = [startOfDay(day, zone), endOfDay(day, zone)];
      expect([start - 1, start, end - 1, end].map((instant) => dayOf(instant, zone))).toEqual([
        addDays(day, -1),
        day,
        day,
        addDays(day, 1),
      ]);
    }),
    {
      seed: 7,
      numRuns: 500,
      examples: [
        ['America/Santiago', 248],
        ['America/Havana', 304],
      ],
    },
  );
});
