export const SPACE = {
  hair: 2,
  tight: 4,
  small: 8,
  between: 12,
  inside: 16,
  gutter: 20,
  section: 24,
} as const;

export const RADIUS = { control: 12, card: 16, sheet: 24, round: 999 } as const;

export const TOUCH_SIZE = 44;

/** On a tablet or a desktop the app stays one readable column. */
export const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
