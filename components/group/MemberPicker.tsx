import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field, type FieldProps } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { PickSheet, searchByTitle } from '@/components/ui/PickSheet';
import { Row } from '@/components/ui/Stack';
import { SPACE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { isActive, type Member } from '@/shared/members';

import { MemberAvatar } from './MemberAvatar';

/** Who a form may offer: the active members, and any removed one that it named when it opened. */
export function usePickableMembers(namedIds: readonly string[]): Member[] {
  const [namedAtFirst] = useState(namedIds);
  return useGroup().members.filter(
    (member) =>
      isActive(member) || namedAtFirst.includes(member.id) || namedIds.includes(member.id),
  );
}

interface Props extends FieldProps {
  selectedIds: readonly string[];
  onPick(memberId: string): void;
  multiple?: boolean;
  /** One line that scrolls sideways, where a form must stay short. */
  oneLine?: boolean;
}

const MOST_TO_SCROLL_THROUGH = 8;

function MemberSearch({
  label,
  offered,
  onPick,
}: Pick<Props, 'label' | 'onPick'> & { offered: Member[] }): ReactNode {
  const { t } = useTranslation();
  const { nameOf } = useGroup();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="search"
        label={t('labelAndValue', { label, value: t('people.find') })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickSheet
          title={label}
          searchLabel={t('people.find')}
          autoFocus
          search={searchByTitle(offered.map(({ id }) => ({ id, title: nameOf(id) })))}
          chosenId={null}
          onPick={onPick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function MemberPicker({
  selectedIds,
  onPick,
  multiple,
  oneLine,
  ...field
}: Props): ReactNode {
  const { nameOrYou, myId } = useGroup();
  const offered = usePickableMembers(selectedIds);
  // On one line, whoever was chosen at the start or by searching must not be out of sight.
  const [firstId, setFirstId] = useState(oneLine ? selectedIds[0] : myId);

  function pickFound(memberId: string): void {
    setFirstId(memberId);
    if (!selectedIds.includes(memberId)) onPick(memberId);
  }

  const chips = (
    <Row
      wrap={!oneLine}
      gap="small"
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={field.label}
    >
      {offered
        .sort((a, b) => Number(b.id === firstId) - Number(a.id === firstId))
        .map(({ id }) => (
          <Chip
            key={id}
            role={multiple ? 'checkbox' : 'radio'}
            label={nameOrYou(id)}
            leading={<MemberAvatar memberId={id} size={28} />}
            selected={selectedIds.includes(id)}
            onPress={() => onPick(id)}
          />
        ))}
    </Row>
  );
  return (
    <Field {...field}>
      {oneLine ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          style={styles.line}
          contentContainerStyle={styles.lineContent}
        >
          {offered.length > MOST_TO_SCROLL_THROUGH && (
            <MemberSearch label={field.label} offered={offered} onPick={pickFound} />
          )}
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { marginHorizontal: -SPACE.gutter },
  lineContent: { paddingHorizontal: SPACE.gutter, gap: SPACE.tight },
});
