export type MealLock = ReturnType<typeof createMealLock>;

/**
 * Protects what a running meal stands on. Screens already hide these actions;
 * this is for a tap that was on its way when the meal began.
 */
export function createMealLock() {
  let eaterId: string | null = null;

  function refuseIf(locked: boolean) {
    if (locked) throw new Error('Not available during a meal');
  }

  return {
    holdFor(profileId: string) {
      eaterId = profileId;
      return () => {
        eaterId = null;
      };
    },
    refuseDuringMeal: () => refuseIf(eaterId !== null),
    refuseDuringMealOf: (profileId: string) => refuseIf(eaterId === profileId),
  };
}
