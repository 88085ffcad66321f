import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { EditorFrame } from '@/components/form/EditorFrame';
import { LoadState } from '@/components/ui/LoadState';
import { TextField } from '@/components/ui/TextField';
import { FONTS } from '@/constants/typography';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useEditorExit } from '@/hooks/useEditorExit';
import { isFinal } from '@/lib/api/api';
import { successFeedback } from '@/lib/device/haptics';
import { describeError } from '@/lib/format/problems';
import { joinGroup } from '@/lib/groups/group-requests';
import { dropInvite } from '@/lib/groups/pending-invite';
import { groupHref } from '@/lib/navigation';
import { codeInLink, INVITE_LENGTH, readInviteCode } from '@/shared/invites';

import { GuestChoice, InvitedGroup } from './InvitedGroup';
import { upgradeOrShowError } from './upgrade-or-show-error';
import { useInvitePreview } from './useInvitePreview';

function JoinForm({ linkedCode }: { linkedCode: string }): ReactNode {
  const { t } = useTranslation('groups');
  const { replica } = useAccount();
  const exit = useEditorExit('/');
  const [typed, setTyped] = useState(linkedCode);
  const [guestId, setGuestId] = useState<string | null>();
  const [missing, setMissing] = useState<'code' | 'choice'>();
  const code = readInviteCode(typed);
  const { preview, error, isFetching, settle, refresh } = useInvitePreview(code);

  useEffect(() => {
    if (preview) Keyboard.dismiss();
  }, [preview]);

  function choose(choice: typeof guestId): void {
    setGuestId(choice);
    setMissing(undefined);
  }

  const join = useAction(
    async () => {
      if (code.length !== INVITE_LENGTH) return setMissing('code');
      const found = await settle();
      if (!found) return;
      // A guest can only be taken over while joining, so nobody gets past the question unasked.
      if (found.guests.length > 0 && guestId === undefined) return setMissing('choice');
      const group = await joinGroup(replica, { code, guestId: guestId ?? null });
      successFeedback();
      exit.finish(() => router.replace(groupHref(group.id)));
    },
    (failure) => {
      upgradeOrShowError(failure);
      if (!isFinal(failure) || failure.code === 'group_limit') return;
      choose(undefined);
      refresh();
    },
  );

  const lookupError = error ? describeError(error) : undefined;
  return (
    <EditorFrame
      title={t('join.title')}
      exit={exit}
      save={{
        label: t(preview?.alreadyMember ? 'join.open' : 'join.confirm'),
        onPress: join.run,
        busy: join.isRunning,
      }}
      error={missing === 'choice' ? t('join.chooseFirst') : undefined}
    >
      <TextField
        label={t('join.code')}
        hint={preview ? undefined : t('join.codeHint')}
        error={missing === 'code' ? t('join.codeLength', { length: INVITE_LENGTH }) : lookupError}
        value={typed}
        autoFocus={!linkedCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={(text) => {
          setTyped(codeInLink(text) ?? text);
          choose(undefined);
        }}
        onSubmitEditing={() => join.run()}
        style={styles.code}
      />
      {isFetching && !preview && <LoadState load={{ status: 'loading' }} />}
      {preview && <InvitedGroup preview={preview} />}
      {preview && preview.guests.length > 0 && (
        <GuestChoice guests={preview.guests} value={guestId} onChange={choose} />
      )}
    </EditorFrame>
  );
}

export function JoinScreen(): ReactNode {
  const linkedCode = String(useLocalSearchParams().code ?? '');
  const { storage } = useServices();
  // From here on the address holds the code.
  useEffect(() => void dropInvite(storage), [storage]);
  return <JoinForm key={linkedCode} linkedCode={linkedCode} />;
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: FONTS.bold,
    fontSize: 28,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
