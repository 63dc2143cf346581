import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { InviteLink } from '../../../domain/invite-link';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Screen } from '../../components/layout/Screen';
import { SCROLL_PROPS } from '../../components/layout/scroll-props';
import { InviteReader } from './InviteReader';
import { JoinForm } from './JoinForm';

export function JoinScreen() {
  const { t } = useTranslation();
  const [invite, setInvite] = useState<InviteLink | null>(null);
  return (
    <Screen>
      <ScreenHeader title={t('join.title')} />
      <ScrollView {...SCROLL_PROPS}>
        {invite ? (
          <JoinForm invite={invite} onChangeInvite={() => setInvite(null)} />
        ) : (
          <InviteReader onInviteRead={setInvite} />
        )}
      </ScrollView>
    </Screen>
  );
}
