import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../components/buttons/Touchable';
import { Typography } from '../components/texts/Typography';
import {
  ChartColumnIcon,
  LayersIcon,
  ScanLineIcon,
  SearchIcon,
  SettingsIcon,
} from '../constants/icons';
import { useColors } from '../hooks/use-colors';
import { FILLS, RADII } from '../themes/theme';
import type { EventTabRoutes } from './routes';

const TAB_ICONS = {
  Sessions: LayersIcon,
  Search: SearchIcon,
  Scanner: ScanLineIcon,
  Dashboard: ChartColumnIcon,
  EventSettings: SettingsIcon,
};

export function EventTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const routeNames = state.routeNames as (keyof EventTabRoutes)[];
  // Without Dashboard the bar also omits Sessions, which keeps Scan in the centre.
  const tabNames = routeNames.includes('Dashboard')
    ? routeNames
    : routeNames.filter(name => name !== 'Sessions');

  function renderTab(name: keyof EventTabRoutes) {
    const Icon = TAB_ICONS[name];
    const isSelected = name === routeNames[state.index];
    const isRaised = name === 'Scanner';
    const flatColor = isSelected ? colors.accentText : colors.secondaryText;
    const color = isRaised ? FILLS.green.text : flatColor;
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={[
          styles.tab,
          isRaised ? styles.raisedTab : styles.flatTab,
          { borderColor: colors.bottomBar },
        ]}
      >
        <Icon size={isRaised ? 26 : 22} color={color} />
        <Typography
          variant="small"
          color={color}
          allowFontScaling={false}
          numberOfLines={1}
        >
          {t(`tabs.${name}`)}
        </Typography>
      </Touchable>
    );
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.bottomBar, paddingBottom: insets.bottom },
      ]}
    >
      {tabNames.map(renderTab)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: { alignItems: 'center', justifyContent: 'center' },
  flatTab: { flex: 1, gap: 2 },
  raisedTab: {
    width: 78,
    height: 78,
    marginTop: -18,
    borderWidth: 4,
    borderRadius: RADII.pill,
    backgroundColor: FILLS.green.background,
  },
});
