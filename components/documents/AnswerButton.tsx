import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGroup } from '@/context/GroupContext';
import { LIMITS } from '@/shared/limits';

import { OfferDocument } from './OfferDocument';
import { useAnswer } from './useAnswer';
import type { ShownRequest } from './useDocuments';

/** Answers with a new file, or with one that I added to the group before. */
export function AnswerButton({
  request: { id, title, fulfilled },
  compact,
}: {
  request: ShownRequest;
  compact?: boolean;
}): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const { myId, nameOf } = useGroup();
  const answer = useAnswer();
  const chosenId = fulfilled[myId];
  const label = t(chosenId ? 'requests.changeAnswer' : 'requests.answer');
  const signed = t('requests.answerTitle', { title, name: nameOf(myId) });
  return (
    <OfferDocument
      label={label}
      spokenLabel={t('common:labelAndValue', { label, value: title })}
      icon="attach"
      look={compact || chosenId ? 'tinted' : 'filled'}
      compact={compact}
      mightServe={({ uploadedBy }) => uploadedBy === myId}
      chosenId={chosenId}
      editorQuery={{ requestId: id, title: signed.length > LIMITS.titleLength ? title : signed }}
      onPick={(documentId) => void answer(id, documentId)}
    />
  );
}
