import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { WithFigures } from '@/components/ui/WithFigures';

export function FigureLine({ label, figure }: { label: string; figure: string }): ReactNode {
  return (
    <WithFigures
      figures={
        <Text variant="label" figures>
          {figure}
        </Text>
      }
    >
      <Text variant="meta" color="muted">
        {label}
      </Text>
    </WithFigures>
  );
}
