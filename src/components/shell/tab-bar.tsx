import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Activity from 'lucide-react-native/icons/activity';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { usePalette } from '@/theme/paper-theme';
import { RADIUS, SIZE, SPACE } from '@/theme/space';
import { layout } from '../layout';
import { tabAccess } from '../tab-access';
import { Words } from '../words';
import { MealStrip } from './meal-strip';

export const TABS = [
  { name: 'index', label: 'Measure', icon: Activity },
  { name: 'history', label: 'History', icon: CalendarDays },
  { name: 'stats', label: 'Stats', icon: ChartColumn },
  { name: 'settings', label: 'Settings', icon: Settings },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const palette = usePalette();
  const current = state.routes[state.index]?.name;
  return (
    <View
      style={{ backgroundColor: palette.page, paddingBottom: insets.bottom }}
    >
      {current !== 'index' && (
        <MealStrip onPress={() => navigation.navigate('index')} />
      )}
      <View role="tablist" style={[styles.tabs, { borderColor: palette.rule }]}>
        {TABS.map(({ name, label, icon: Icon }) => {
          const selected = name === current;
          return (
            <TouchableRipple
              key={name}
              {...tabAccess(label, selected)}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={layout.centered}>
                <View
                  style={[
                    layout.centered,
                    styles.icon,
                    {
                      backgroundColor: selected
                        ? palette.quiet.tint
                        : palette.page,
                    },
                  ]}
                >
                  <Icon
                    size={22}
                    color={selected ? palette.text : palette.quiet.text}
                  />
                </View>
                <Words
                  variant="small"
                  tone={selected ? undefined : 'quiet'}
                  maxFontSizeMultiplier={1.5}
                >
                  {label}
                </Words>
              </View>
            </TouchableRipple>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  tab: {
    flex: 1,
    maxWidth: SIZE.content / TABS.length,
    paddingVertical: SPACE.tight,
  },
  icon: {
    width: SIZE.tap,
    height: 32,
    marginBottom: 2,
    borderRadius: RADIUS.pill,
  },
});
