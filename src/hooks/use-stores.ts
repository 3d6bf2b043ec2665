import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Services } from '@/services/services';
import { activeProfile } from '@/store/household-store';
import { isMealRunning } from '@/store/meal-store';
import type { Stores } from '@/store/stores';

export const StoresContext = createContext<{
  stores: Stores;
  services: Services;
} | null>(null);

function useProvided() {
  const provided = use(StoresContext);
  if (!provided) throw new Error('This component must be inside <Providers>');
  return provided;
}

export function useStores() {
  return useProvided().stores;
}

export function useServices() {
  return useProvided().services;
}

export function useActiveProfile() {
  return useStore(useStores().household, activeProfile);
}

export function useToday() {
  return useStore(useStores().today, (now) => now.day);
}

export function useIsMealRunning() {
  return useStore(useStores().live, isMealRunning);
}

/** The active profile's meal that has ended, until Measure has shown it. */
export function useJustEnded() {
  const { justEnded } = useStore(useStores().log);
  const profile = useActiveProfile();
  return justEnded?.profileId === profile?.id ? justEnded : null;
}
