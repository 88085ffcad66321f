import { type ReactNode, Suspense, use } from 'react';

interface Props {
  when: boolean;
  children: ReactNode;
}

const NEVER = new Promise<never>(() => undefined);

function Suspend({ when, children }: Props): ReactNode {
  return when ? use(NEVER) : children;
}

/**
 * Hides its children and stops their renders and measuring, but keeps their state. A hidden
 * `Activity` would also end their effects, which FlashList takes for being unmounted.
 */
export function Paused(props: Props): ReactNode {
  return (
    <Suspense>
      <Suspend {...props} />
    </Suspense>
  );
}
