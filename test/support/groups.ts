import { Person, type Seat } from '@/dev/person';
import type { NewGroup } from '@/shared/groups';

/** New people in a new group, who joined in the order named. The first owns it. */
export async function formGroup(
  serverUrl: string,
  names: string[],
  fields?: Partial<NewGroup>,
): Promise<Seat[]> {
  const seats: Seat[] = [];
  for (const name of names) {
    const person = await Person.signIn(serverUrl, name);
    seats.push(await (seats[0] ? person.join(seats[0]) : person.createGroup(fields)));
  }
  return seats;
}
