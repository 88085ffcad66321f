export interface DemoLogin {
  email: string;
  displayName: string;
  hint: string;
}

export const DEMO_PEOPLE = {
  maya: {
    email: 'maya@example.com',
    displayName: 'Maya',
    hint: 'In the flat, the couple and the trip',
  },
  jonas: {
    email: 'jonas@example.com',
    displayName: 'Jonas',
    hint: 'Maya’s partner, also on the trip',
  },
  priya: {
    email: 'priya@example.com',
    displayName: 'Priya',
    hint: 'In the flat, with room for a new group',
  },
  noor: { email: 'noor@example.com', displayName: 'Noor', hint: 'New here, with no groups' },
} satisfies Record<string, DemoLogin>;

export const DEMO_LOGINS: DemoLogin[] = Object.values(DEMO_PEOPLE);
