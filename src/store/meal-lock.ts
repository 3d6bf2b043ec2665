export type MealLock = ReturnType<typeof createMealLock>;

/**
 * Keeps a meal apart from changes to what it stands on. Screens already hide
 * these actions during a meal; this is for one that is still under way.
 */
export function createMealLock() {
  const changes = new Set<(profileId: string) => boolean>();
  let eaterId: string | null = null;

  return {
    /** Answers false while a change that concerns this profile is under way. */
    takeFor(profileId: string) {
      if ([...changes].some((concerns) => concerns(profileId))) return false;
      eaterId = profileId;
      return true;
    },

    release() {
      eaterId = null;
    },

    /** Without `onlyOf`, the change concerns everyone's meals. */
    async betweenMeals<Result>(change: () => Promise<Result>, onlyOf?: string) {
      const concerns = (profileId: string) =>
        onlyOf === undefined || onlyOf === profileId;
      if (eaterId !== null && concerns(eaterId)) {
        throw new Error('Not available during a meal');
      }
      changes.add(concerns);
      try {
        return await change();
      } finally {
        changes.delete(concerns);
      }
    },
  };
}
