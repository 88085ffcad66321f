import { expect, test } from 'vitest';

import { loadTowns } from './bundled';
import { searchTowns } from './towns';

const towns = await loadTowns();

test.each([
  ['lisb', 'Lisbon, Portugal'],
  ['  SAO paulo ', 'São Paulo, Brazil'],
  ['porto', 'Porto, Portugal'],
  ['new york', 'New York City, NY, United States'],
  ['Paris', 'Paris, France'],
  ['Paris, TX', 'Paris, TX, United States'],
  ['aix en provence', 'Aix-en-Provence, France'],
  ['Rua Augusta 10, 1100-053 Lisbon, Portugal', 'Lisbon, Portugal'],
])('%j finds %s first', (query, expected) => {
  const [{ name, region }] = searchTowns(towns, query);
  expect(`${name}, ${region}`).toBe(expected);
});

test('a town comes with its position, and nonsense finds none', () => {
  const [lisbon] = searchTowns(towns, 'Lisbon');
  expect([lisbon.lat, lisbon.lng]).toEqual([expect.closeTo(38.72, 1), expect.closeTo(-9.13, 1)]);
  for (const query of ['', '12', 'zzqqx', '.*']) expect(searchTowns(towns, query)).toEqual([]);
});
