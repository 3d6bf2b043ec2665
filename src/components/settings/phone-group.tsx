import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash-2';
import { useStore } from 'zustand';
import { useConfirmed } from '@/hooks/use-confirmed';
import { useServices, useStores } from '@/hooks/use-stores';
import { BetweenMealsRow } from '../between-meals-row';
import { LinkRow } from '../disc-row';
import { WriteFailure } from '../failures';
import { Group } from '../headings';
import { Question } from '../question';

export function PhoneGroup() {
  const { notifications, household } = useStores();
  const { openSystemSettings } = useServices();
  const { access } = useStore(notifications);
  const erasing = useConfirmed(household.eraseAllData);
  return (
    <Group label="This phone">
      <LinkRow
        icon={Bell}
        title="Notifications"
        detail={
          access === 'askable'
            ? 'Warnings while it is locked'
            : 'Change in phone settings'
        }
        value={access === 'allowed' ? 'Allowed' : 'Off'}
        onPress={() =>
          void (access === 'askable'
            ? notifications.ask()
            : openSystemSettings())
        }
      />
      <LinkRow
        icon={Info}
        title="About"
        detail="Chewell and your privacy"
        onPress={() => router.navigate('/about')}
      />
      <WriteFailure attempt={erasing} title="Not everything was deleted" />
      <BetweenMealsRow
        icon={Trash}
        tone="tooStrong"
        title={erasing.busy ? 'Deleting…' : 'Delete all data'}
        detail="Every profile and meal, and the sensor"
        disabled={erasing.busy}
        onPress={erasing.ask}
      />
      {erasing.asking && (
        <Question
          title="Delete all data?"
          detail="Every profile and meal is deleted from this phone, and the sensor is forgotten. There is no copy anywhere else."
          yes="Delete everything"
          destructive
          {...erasing.answers}
        />
      )}
    </Group>
  );
}
