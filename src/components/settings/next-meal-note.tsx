import { Words } from '../words';

export function NextMealNote() {
  return (
    <Words variant="detail" tone="quiet">
      A change counts from your next meal. Each meal keeps the settings that it
      started with.
    </Words>
  );
}
