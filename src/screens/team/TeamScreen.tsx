import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { RequestState } from '../../components/feedback/RequestState';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ListItem } from '../../components/layout/ListItem';
import { ListSectionTitle } from '../../components/layout/ListSectionTitle';
import { PullToRefresh } from '../../components/layout/PullToRefresh';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { LIST_PROPS } from '../../components/layout/scroll-props';
import { UserPlusIcon } from '../../constants/icons';
import { usePolling } from '../../hooks/use-polling';
import type { ScreenProps } from '../../navigation/routes';
import { useGetMembersQuery } from '../../redux/server-queries';
import { MemberRow } from './MemberRow';

const REFRESH_INTERVAL_MS = 10_000;

export function TeamScreen({ navigation, route }: ScreenProps<'Team'>) {
  const { t } = useTranslation();
  const { orgId } = route.params;
  const { data, error, refetch } = useGetMembersQuery(orgId);
  usePolling(refetch, REFRESH_INTERVAL_MS);

  const members = data?.members ?? [];
  const sections = [
    {
      title: t('team.members'),
      data: members.filter(({ status }) => status === 'active'),
    },
    {
      title: t('team.pendingInvites'),
      data: members.filter(({ status }) => status === 'invited'),
    },
  ].filter(section => section.data.length > 0);

  return (
    <Screen>
      <ScreenHeader title={t('team.title')} />
      <SectionList
        {...LIST_PROPS}
        sections={sections}
        stickySectionHeadersEnabled={false}
        refreshControl={<PullToRefresh onRefresh={refetch} />}
        ListEmptyComponent={
          <RequestState hasFailed={error !== undefined} onRetry={refetch} />
        }
        renderSectionHeader={({ section }) => (
          <ListSectionTitle title={section.title} />
        )}
        renderItem={({ item }) => (
          <ListItem>
            <MemberRow member={item} />
          </ListItem>
        )}
      />
      <ScreenFooter>
        {data && error && <FailureNotice failureCode="offline" />}
        <PillButton
          Icon={UserPlusIcon}
          label={t('team.invite')}
          onPress={() => navigation.navigate('MemberEditor', { orgId })}
        />
      </ScreenFooter>
    </Screen>
  );
}
