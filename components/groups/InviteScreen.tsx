import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GroupScreen } from '@/components/group/GroupScreen';
import { Button } from '@/components/ui/Button';
import { LoadState } from '@/components/ui/LoadState';
import { ScreenBody } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useTheme } from '@/hooks/useTheme';
import { confirm } from '@/lib/confirm';
import { copyText, shareText } from '@/lib/device/share-text';
import { formatInstant } from '@/lib/format/dates';
import { type Invite, inviteLink } from '@/shared/invites';

import { InviteQr } from './InviteQr';
import { OwnerOnly } from './OwnerOnly';
import { useInvite } from './useInvite';

function InviteDetails({
  invite: { code, expiresAt },
  replace,
}: {
  invite: Invite;
  replace(): Promise<void>;
}): ReactNode {
  const { t } = useTranslation('groups');
  const { colors } = useTheme();
  const { name } = useGroup().group;
  const link = inviteLink(useServices().linkUrl, code);
  const renew = useAction(replace);

  async function askToRenew(): Promise<void> {
    const question = {
      title: t('invite.renewTitle'),
      message: t('invite.renewHint'),
      confirmLabel: t('invite.renewConfirm'),
    };
    if (await confirm(question)) renew.run();
  }

  const copyLook = { look: 'tinted', tone: 'muted', compact: true, style: styles.copy } as const;
  return (
    <ScreenBody>
      <Column gap="inside" style={[styles.ticket, { backgroundColor: colors.secondaryTint }]}>
        <Text variant="label" color="secondary" centered>
          {t('invite.hint')}
        </Text>
        <InviteQr link={link} />
        <Column gap="tight">
          <Text
            variant="title"
            centered
            selectable
            maxFontSizeMultiplier={1.2}
            testID="invite-code"
            style={styles.code}
          >
            {code}
          </Text>
          <Text variant="meta" color="muted" centered>
            {t('invite.expires', { when: formatInstant(expiresAt) })}
          </Text>
        </Column>
      </Column>
      <Column gap="small">
        <Button
          label={t('invite.share')}
          icon="share-outline"
          onPress={() => void shareText(t('invite.message', { name, link, code }))}
        />
        <Row gap="small">
          <Button
            {...copyLook}
            label={t('invite.copyCode')}
            icon="copy-outline"
            onPress={() => void copyText(code)}
          />
          <Button
            {...copyLook}
            label={t('invite.copyLink')}
            icon="link-outline"
            onPress={() => void copyText(link)}
          />
        </Row>
        <Button
          label={t('invite.renew')}
          icon="refresh-outline"
          look="plain"
          compact
          busy={renew.isRunning}
          onPress={() => void askToRenew()}
        />
      </Column>
    </ScreenBody>
  );
}

function OwnerInvite(): ReactNode {
  const { t } = useTranslation('groups');
  const { invite, load, retry, replace } = useInvite();
  return (
    <GroupScreen title={t('invite.title')}>
      {invite ? (
        <InviteDetails invite={invite} replace={replace} />
      ) : (
        <LoadState load={load} onRetry={retry} />
      )}
    </GroupScreen>
  );
}

export function InviteScreen(): ReactNode {
  return (
    <OwnerOnly screen="invite">
      <OwnerInvite />
    </OwnerOnly>
  );
}

const styles = StyleSheet.create({
  ticket: { alignItems: 'center', padding: SPACE.gutter, borderRadius: RADIUS.sheet },
  code: { letterSpacing: 6 },
  copy: { flex: 1 },
});
