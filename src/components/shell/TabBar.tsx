// The four tabs, on the page's colour under a thin line.
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useHasPets } from '@/hooks/useClient';
import { space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Tappable } from '../ui/Tappable';
import { TapShield } from './TapShield';
import { UpdateNotice } from './UpdateNotice';

const TABS = [
  { route: 'my-pets', label: 'tabs.pets', icon: 'pets' },
  { route: 'today', label: 'tabs.today', icon: 'meal' },
  { route: 'people', label: 'tabs.household', icon: 'people' },
  { route: 'settings', label: 'tabs.settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const first = useHasPets() ? 'today' : 'my-pets';
  useAndroidBack(
    state.routes[state.index]?.name === first ? null : () => navigation.navigate(first),
  );
  return (
    <TapShield>
      <UpdateNotice />
      <Row role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {TABS.map(({ route, label, icon }) => {
          const isActive = state.routes[state.index]?.name === route;
          const tone = isActive ? 'ink' : 'inkQuiet';
          return (
            <Tappable
              key={route}
              // iOS has no trait for a tab, and would not say that it can be pressed.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-selected={isActive}
              onPress={() => navigation.navigate(route)}
              style={[styles.tab, isActive && styles.active]}
            >
              <Icon name={icon} tone={tone} />
              <AppText kind="tag" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {t(label)}
              </AppText>
            </Tappable>
          );
        })}
      </Row>
    </TapShield>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { gap: 0, borderTopWidth: 1, borderTopColor: palette.hairline },
  tab: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: space.xs,
    marginTop: -1,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  active: { borderTopColor: palette.ink },
}));
