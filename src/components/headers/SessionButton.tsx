import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Session } from '../../../domain/schemas/event';
import { ChevronDownIcon } from '../../constants/icons';
import { useSessionSwitcher } from '../../hooks/use-active-session';
import { useColors } from '../../hooks/use-colors';
import { RADII, SPACING } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../texts/Typography';

interface SessionButtonProps {
  screenTitle: string;
  session: Session | undefined;
  /** Makes the session the heading, in place of the screen's title. */
  isSessionProminent?: boolean;
}

/** Shows the screen's title above its session, and opens the session switcher. */
export function SessionButton({
  screenTitle,
  session,
  isSessionProminent,
}: SessionButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { openSwitcher } = useSessionSwitcher();
  const sessionName = session?.name ?? t('sessions.choose');
  return (
    <Touchable
      aria-label={t('sessions.switchLabel', { screenTitle, sessionName })}
      onPress={openSwitcher}
      style={styles.button}
    >
      <Typography
        variant={isSessionProminent ? 'caption' : 'heading'}
        maxFontSizeMultiplier={1.4}
        numberOfLines={1}
        isCentered
      >
        {screenTitle}
      </Typography>
      <View style={styles.session}>
        <Typography
          variant={isSessionProminent ? 'heading' : 'label'}
          tone="accentText"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.sessionName}
        >
          {sessionName}
        </Typography>
        <View>
          <ChevronDownIcon size={18} color={colors.accentText} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
  session: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  sessionName: { flexShrink: 1 },
});
