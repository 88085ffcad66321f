import { type ReactNode, useState } from 'react';

import type { IconName } from '@/constants/icons';

import { Button } from './Button';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

export interface SearchSheetProps {
  title: string;
  searchLabel: string;
  /** For a list that is too long to look through. */
  autoFocus?: boolean;
  /** Closes the sheet and leads to making what the list lacks. */
  create?: { label: string; icon: IconName; onPress(query: string): void };
  onClose(): void;
}

/** A tall sheet with a search field over its results. Mount it only while it is open. */
export function SearchSheet({
  title,
  searchLabel,
  autoFocus,
  create,
  onClose,
  renderResults,
}: SearchSheetProps & { renderResults(query: string): ReactNode }): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <Sheet visible tall title={title} onClose={onClose}>
      <SearchField
        label={searchLabel}
        value={query}
        onChangeText={setQuery}
        autoFocus={autoFocus}
      />
      {create && (
        <Button
          {...create}
          look="tinted"
          compact
          onPress={() => {
            onClose();
            create.onPress(query.trim());
          }}
        />
      )}
      {renderResults(query)}
    </Sheet>
  );
}
