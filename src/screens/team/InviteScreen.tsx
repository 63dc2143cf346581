import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { formatInviteLink } from '../../../domain/invite-link';
import { PillButton } from '../../components/buttons/PillButton';
import { ShareButton } from '../../components/buttons/ShareButton';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { QrCard } from '../../components/images/QrCard';
import { Screen } from '../../components/layout/Screen';
import { SCROLL_PROPS } from '../../components/layout/scroll-props';
import { Typography } from '../../components/texts/Typography';
import { useAccountServices } from '../../hooks/use-services';
import type { ScreenProps } from '../../navigation/routes';

export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>) {
  const { t } = useTranslation();
  const { serverUrl } = useAccountServices();
  const { membership, inviteCode } = route.params;
  const { inviteEmail, organizationName, role } = membership;
  const inviteLink = formatInviteLink({ serverUrl, inviteCode });
  return (
    <Screen>
      <ScreenHeader title={t('invite.title')} />
      <ScrollView {...SCROLL_PROPS}>
        <Typography tone="secondaryText" isCentered>
          {t('invite.help')}
        </Typography>
        <QrCard
          payload={inviteLink}
          title={inviteEmail}
          subtitle={t(`roles.${role}`)}
          caption={t('invite.validity')}
        />
        <ShareButton
          label={t('invite.share')}
          text={t('invite.shareText', {
            organizationName,
            inviteEmail,
            inviteLink,
          })}
        />
        <PillButton
          variant="secondary"
          label={t('common.done')}
          onPress={() => navigation.goBack()}
        />
      </ScrollView>
    </Screen>
  );
}
