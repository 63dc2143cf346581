import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/feedback/Chip';
import { InitialsAvatar } from '../../components/images/InitialsAvatar';
import { LinkRow } from '../../components/list-rows/LinkRow';
import { RowContent } from '../../components/list-rows/RowContent';
import { RowGroup } from '../../components/list-rows/RowGroup';
import { KeyRoundIcon } from '../../constants/icons';
import { useAccountServices } from '../../hooks/use-services';
import { useStoreSelector } from '../../redux/hooks';
import { selectEventList } from '../../redux/slices/account-slice';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccountServices();
  const memberships = useStoreSelector(selectEventList)?.memberships;
  return (
    <RowGroup>
      <RowContent
        title={user.displayName}
        subtitle={user.email}
        leading={<InitialsAvatar name={user.displayName} />}
      >
        {memberships?.map(({ id, role, organizationName }) => (
          <Chip
            key={id}
            label={`${t(`roles.${role}`)} · ${organizationName}`}
          />
        ))}
      </RowContent>
      <LinkRow
        Icon={KeyRoundIcon}
        title={t('password.title')}
        onPress={() => navigation.navigate('Password')}
      />
    </RowGroup>
  );
}
