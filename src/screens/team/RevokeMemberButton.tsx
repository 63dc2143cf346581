import { useTranslation } from 'react-i18next';
import type { Membership } from '../../../domain/schemas/team';
import { DestructiveButton } from '../../components/buttons/DestructiveButton';
import { UserXIcon } from '../../constants/icons';
import { useAccountServices } from '../../hooks/use-services';

interface RevokeMemberButtonProps {
  member: Membership;
  onRevoked(): void;
}

export function RevokeMemberButton({
  member,
  onRevoked,
}: RevokeMemberButtonProps) {
  const { t } = useTranslation();
  const { teamApi } = useAccountServices();
  const textGroup =
    member.status === 'invited' ? 'team.withdraw' : 'team.revoke';

  async function revokeMember() {
    await teamApi.revokeMember(member);
    onRevoked();
  }

  return (
    <DestructiveButton
      Icon={UserXIcon}
      label={t(`${textGroup}.label`)}
      title={t(`${textGroup}.title`, {
        name: member.displayName ?? member.inviteEmail,
      })}
      message={t(`${textGroup}.message`)}
      confirmLabel={t(`${textGroup}.confirm`)}
      onConfirm={revokeMember}
    />
  );
}
