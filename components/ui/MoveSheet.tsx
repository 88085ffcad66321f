import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc } from './Icon';
import { Item } from './Item';
import { Sheet } from './Sheet';

interface Props {
  rowName: string;
  index: number;
  count: number;
  onMove(to: number): void;
  onClose(): void;
}

/** Moves one row of a list without dragging. */
export function MoveSheet({ rowName, index, count, onMove, onClose }: Props): ReactNode {
  const { t } = useTranslation('controls');
  const moves = [
    { name: 'top', icon: 'arrow-up', to: 0 },
    { name: 'up', icon: 'chevron-up', to: index - 1 },
    { name: 'down', icon: 'chevron-down', to: index + 1 },
    { name: 'bottom', icon: 'arrow-down', to: count - 1 },
  ] as const;
  return (
    <Sheet visible title={t('reorder.title')} onClose={onClose}>
      <Item title={rowName} subtitle={t('reorder.place', { place: index + 1, total: count })} />
      {moves
        .filter(({ to }) => to !== index && to >= 0 && to < count)
        .map(({ name, icon, to }) => (
          <Item
            key={name}
            title={t(`reorder.${name}`)}
            leading={<IconDisc name={icon} size={40} />}
            onPress={() => {
              onMove(to);
              onClose();
            }}
          />
        ))}
    </Sheet>
  );
}
