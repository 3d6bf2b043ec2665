import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { startMinute } from '@/lib/calendar';
import {
  formatCount,
  formatLength,
  formatNumber,
  formatTime,
} from '@/lib/format';
import type { Meal } from '@/lib/meal';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/paper-theme';
import { RADIUS, SPACE } from '@/theme/space';
import { DiscRow } from '../disc-row';
import { mealLook } from '../meal/meal-types';
import { Words } from '../words';

function badgesOf(meal: Meal) {
  const badges: { text: string; tone: Tone }[] = [];
  if (meal.warningCount > 0) {
    badges.push({
      text: formatCount(meal.warningCount, 'warning'),
      tone: 'tooStrong',
    });
  }
  if (meal.status === 'interrupted')
    badges.push({ text: 'Interrupted', tone: 'quiet' });
  return badges;
}

export const MealRow = memo(function MealRow({ meal }: { meal: Meal }) {
  const palette = usePalette();
  const { name, icon } = mealLook(meal.mealType);
  const when = [
    formatTime(startMinute(meal)),
    formatLength(meal.activeSeconds),
  ];
  const badges = badgesOf(meal);
  const spoken = [
    name,
    ...when,
    formatCount(meal.totalChews, 'chew'),
    ...badges.map(({ text }) => text),
  ];
  return (
    <DiscRow
      icon={icon}
      title={name}
      detail={when.join(' · ')}
      aria-label={spoken.join(', ')}
      onPress={() => router.navigate(`/meal/${meal.id}`)}
      badges={badges.map(({ text, tone }) => (
        <View
          key={text}
          style={[styles.badge, { backgroundColor: palette[tone].tint }]}
        >
          <Words variant="small" tone={tone}>
            {text}
          </Words>
        </View>
      ))}
      value={
        <View style={styles.chews}>
          <Words variant="figure">{formatNumber(meal.totalChews)}</Words>
          <Words variant="small" tone="quiet">
            {meal.totalChews === 1 ? 'chew' : 'chews'}
          </Words>
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACE.tight,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
  chews: { alignItems: 'flex-end' },
});
