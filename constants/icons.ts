import type Ionicons from '@expo/vector-icons/Ionicons';

import type { GroupType } from '@/shared/groups';
import type { Category } from '@/shared/records/kinds/expenses';

export type IconName = keyof typeof Ionicons.glyphMap;

export const GROUP_ICONS: Record<GroupType, IconName> = {
  home: 'home',
  couple: 'heart',
  trip: 'airplane',
  other: 'people',
};

export const CATEGORY_ICONS: Record<Category, IconName> = {
  rent: 'key-outline',
  groceries: 'basket-outline',
  dining: 'restaurant-outline',
  travel: 'train-outline',
  utilities: 'flash-outline',
  other: 'pricetag-outline',
};
