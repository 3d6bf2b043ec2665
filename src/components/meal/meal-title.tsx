import { useStore } from 'zustand';
import { useStores, useToday } from '@/hooks/use-stores';
import { startMinute } from '@/lib/calendar';
import { formatNearDay, formatTime } from '@/lib/format';
import type { Meal } from '@/lib/meal';
import { findProfile } from '@/store/household-store';
import { PageTitle } from '../headings';

export function MealTitle({ meal, title }: { meal: Meal; title: string }) {
  const eater = useStore(useStores().household, (household) =>
    findProfile(household, meal.profileId),
  );
  const when = `${formatNearDay(meal.day, useToday())}, ${formatTime(startMinute(meal))}`;
  return (
    <PageTitle above={eater ? `${eater.name} · ${when}` : when} title={title} />
  );
}
