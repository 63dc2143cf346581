import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Dashboard } from '../../../domain/schemas/dashboard';
import type { Session } from '../../../domain/schemas/event';
import { ProgressRing } from '../../components/charts/ProgressRing';
import { Section } from '../../components/layout/Section';
import { LinkRow } from '../../components/list-rows/LinkRow';
import { RowGroup } from '../../components/list-rows/RowGroup';
import { CountText } from '../../components/texts/CountText';
import { useEvent } from '../../hooks/use-event-view';

interface SessionStatisticsProps {
  dashboard: Dashboard;
}

export function SessionStatistics({ dashboard }: SessionStatisticsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sessions } = useEvent();

  function renderSession({ id: sessionId, name }: Session) {
    const counts = dashboard.sessions.find(({ id }) => id === sessionId);
    return (
      counts && (
        <LinkRow
          key={sessionId}
          title={name}
          leading={<ProgressRing counts={counts} />}
          onPress={() => navigation.navigate('SessionAttendees', { sessionId })}
        >
          <CountText counts={counts} />
        </LinkRow>
      )
    );
  }

  return (
    <Section title={t('tabs.Sessions')}>
      <RowGroup>{sessions.map(renderSession)}</RowGroup>
    </Section>
  );
}
