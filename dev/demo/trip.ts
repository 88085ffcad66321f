import { convertMinor } from '@/shared/money/convert';
import type { InputOf } from '@/shared/records/kinds';

import { samplePdf, uploadDocument } from '../documents';
import type { Seat } from '../person';
import type { Cast } from './cast';
import { dayIn, holdPoll, positionAt, spend, split, timeIn } from './parts';

const EUROS_PER_YEN = '0.0061';

const ROUTE: InputOf<'places'>[] = [
  {
    name: 'Asakusa guesthouse',
    address: 'Taito, Tokyo',
    category: 'lodging',
    lat: 35.7148,
    lng: 139.7967,
  },
  {
    name: 'Hakone ryokan',
    address: 'Hakone, Kanagawa',
    category: 'lodging',
    lat: 35.2324,
    lng: 139.1069,
    note: 'Check in before 18:00 for dinner.',
  },
  { name: 'Omicho market', address: 'Kanazawa', category: 'food', lat: 36.5717, lng: 136.6561 },
  {
    name: 'Fushimi Inari',
    address: 'Fushimi, Kyoto',
    category: 'meeting',
    lat: 34.9671,
    lng: 135.7727,
  },
];

function inYen(
  amountMinor: number,
  more?: Partial<InputOf<'expenses'>>,
): [number, Partial<InputOf<'expenses'>>] {
  return [
    convertMinor(amountMinor, 'JPY', EUROS_PER_YEN, 'EUR'),
    { ...more, foreign: { currency: 'JPY', amountMinor, rate: EUROS_PER_YEN } },
  ];
}

/** Saves the places as the whole trip's itinerary, and returns their ids in its order. */
async function planRoute(planner: Seat): Promise<string[]> {
  const placeIds: string[] = [];
  for (const place of ROUTE) {
    const { id: placeId } = await planner.put('places', place);
    await planner.put('stops', { placeId, order: positionAt(placeIds.length) });
    placeIds.push(placeId);
  }
  return placeIds;
}

export async function seedTrip(cast: Cast): Promise<void> {
  const maya = await cast.maya.createGroup({
    name: 'Japan',
    type: 'trip',
    tools: ['expenses', 'calendar', 'polls', 'documents', 'map'],
  });
  const jonas = await cast.jonas.join(maya);
  const hana = await cast.hana.join(maya);
  const tomas = await cast.tomas.join(maya);
  const sam = await maya.addGuest('Sam');
  const everyone = [maya, jonas, hana, tomas, sam];

  const byNights = { ...split('shares', everyone, [4, 4, 4, 4, 2]), note: 'Split by nights.' };
  await spend(everyone, [
    [
      41,
      maya,
      'Flights',
      'travel',
      342_000,
      {
        payers: [
          { memberId: maya.id, paidMinor: 136_800 },
          { memberId: jonas.id, paidMinor: 136_800 },
          { memberId: sam.id, paidMinor: 68_400 },
        ],
      },
    ],
    [26, hana, 'Asakusa guesthouse', 'travel', ...inYen(108_000, byNights)],
    [17, tomas, 'Hakone ryokan', 'travel', ...inYen(92_500)],
    [
      4,
      hana,
      'Sushi class',
      'dining',
      ...inYen(25_500, split('equal', [maya, hana, sam], [1, 1, 1])),
    ],
  ]);
  await tomas.repay(maya, 20_000, dayIn(-2));

  const placeIds = await planRoute(hana);
  const flight = await maya.put('events', {
    title: 'Flight to Tokyo',
    start: timeIn(9, '13:40'),
    end: timeIn(10, '02:50'),
    notes: 'Meet at the check-in desks at 11:00.',
  });
  const hotSprings = await tomas.put('events', {
    title: 'Hot springs in Hakone',
    allDay: true,
    start: dayIn(14),
    end: dayIn(15),
    placeId: placeIds[1],
  });
  await hana.put('events', {
    title: 'Shrine walk at sunrise',
    start: timeIn(18, '06:30'),
    end: timeIn(18, '09:00'),
    placeId: placeIds.at(-1),
  });
  await uploadDocument(
    maya,
    { title: 'Flight booking', kind: 'ticket', eventId: flight.id },
    samplePdf('Five seats to Tokyo Haneda'),
  );
  await uploadDocument(
    tomas,
    { title: 'Ryokan reservation', kind: 'reservation', eventId: hotSprings.id },
    samplePdf('Two rooms in Hakone, with dinner'),
  );
  await hana.put('document-requests', {
    title: 'Travel insurance',
    askedIds: [maya.id, jonas.id, tomas.id],
  });
  await holdPoll(
    jonas,
    { question: 'Where do we spend the free day?', closesAt: timeIn(7, '20:00') },
    { Nara: [jonas, hana], Osaka: [tomas], 'Stay in Kyoto': [] },
  );
}
