import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Membership } from '../../../domain/schemas/team';
import { Chip } from '../../components/feedback/Chip';
import { InitialsAvatar } from '../../components/images/InitialsAvatar';
import { LinkRow } from '../../components/list-rows/LinkRow';
import { RowContent } from '../../components/list-rows/RowContent';
import { RowGroup } from '../../components/list-rows/RowGroup';
import { useAccountServices } from '../../hooks/use-services';
import { FILLS } from '../../themes/theme';

interface MemberRowProps {
  member: Membership;
}

export const MemberRow = memo(function MemberRowContent({
  member,
}: MemberRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serverClock } = useAccountServices();
  const { orgId, displayName, inviteEmail, inviteExpiresAt, role } = member;
  const isExpired =
    inviteExpiresAt !== null &&
    Date.parse(inviteExpiresAt) < serverClock.getTimeMs();
  const scope = member.allEvents
    ? t('team.allEvents')
    : t('team.eventCount', { count: member.eventIds.length });
  const contentProps = {
    title: displayName ?? inviteEmail,
    subtitle: displayName ? inviteEmail : undefined,
    leading: <InitialsAvatar name={displayName ?? inviteEmail} />,
  };

  return (
    <RowGroup>
      {role === 'owner' ? (
        <RowContent {...contentProps}>
          <Chip label={t('roles.owner')} fill={FILLS.green} />
        </RowContent>
      ) : (
        <LinkRow
          {...contentProps}
          onPress={() => navigation.navigate('MemberEditor', { orgId, member })}
        >
          <Chip label={`${t(`roles.${role}`)} · ${scope}`} />
          {isExpired && (
            <Chip label={t('team.inviteExpired')} fill={FILLS.amber} />
          )}
        </LinkRow>
      )}
    </RowGroup>
  );
});
