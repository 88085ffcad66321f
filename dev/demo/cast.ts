import { Person } from '../person';
import { DEMO_PEOPLE } from './logins';

const PEOPLE = {
  ...DEMO_PEOPLE,
  tomas: { email: 'tomas@example.com', displayName: 'Tomás' },
  elif: { email: 'elif@example.com', displayName: 'Elif' },
  hana: { email: 'hana@example.com', displayName: 'Hana' },
};

export type Cast = Record<keyof typeof PEOPLE, Person>;

export async function signInCast(serverUrl: string): Promise<Cast> {
  const signIns = Object.entries(PEOPLE).map(async ([key, { displayName, email }]) => [
    key,
    await Person.signIn(serverUrl, displayName, email),
  ]);
  return Object.fromEntries(await Promise.all(signIns)) as Cast;
}
