import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useStore } from 'zustand';
import { useAttempt } from '@/hooks/use-attempt';
import {
  useActiveProfile,
  useIsMealRunning,
  useStores,
} from '@/hooks/use-stores';
import { useTextRoom } from '@/hooks/use-text-room';
import { usePalette } from '@/theme/paper-theme';
import { RADIUS, SIZE, SPACE } from '@/theme/space';
import { Banner } from '../banner';
import { LinkRow, RadioRow } from '../disc-row';
import { WriteFailure } from '../failures';
import { layout } from '../layout';
import { Sheet } from '../sheet';
import { Words } from '../words';

function ProfileSheet({ onClose }: { onClose: () => void }) {
  const { household } = useStores();
  const { profiles, activeProfileId } = useStore(household);
  const locked = useIsMealRunning();
  const switching = useAttempt((id: string) =>
    household.activate(id).then(onClose),
  );

  function addProfile() {
    onClose();
    router.navigate('/profile/new?eating=yes');
  }

  return (
    <Sheet title="Who is eating?" onClose={onClose}>
      <View style={layout.stack}>
        {locked && (
          <Banner
            tone="quiet"
            icon={Lock}
            title="A meal is running"
            detail="End it to switch profiles."
          />
        )}
        <WriteFailure attempt={switching} />
        <View>
          {profiles.map(({ id, name }) => (
            <RadioRow
              key={id}
              icon={UserRound}
              title={name}
              checked={id === activeProfileId}
              disabled={locked}
              onPress={() => switching.run(id)}
            />
          ))}
          {!locked && (
            <LinkRow icon={Plus} title="Add a profile" onPress={addProfile} />
          )}
        </View>
      </View>
    </Sheet>
  );
}

function Initial({ name }: { name: string }) {
  const { gentle } = usePalette();
  const [letter] = Array.from(name.toUpperCase());
  return (
    <View
      style={[
        layout.centered,
        styles.initial,
        { backgroundColor: gentle.tint },
      ]}
    >
      <Words variant="bodyStrong" tone="gentle" maxFontSizeMultiplier={1}>
        {letter}
      </Words>
    </View>
  );
}

export function ProfileSwitcher() {
  const { narrow } = useTextRoom();
  const palette = usePalette();
  const profile = useActiveProfile();
  const [open, setOpen] = useState(false);
  if (!profile) return null;

  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={`${profile.name}. Switch profile`}
        borderless
        onPress={() => setOpen(true)}
        style={[styles.pill, { borderColor: palette.rule }]}
      >
        <View style={layout.tightRow}>
          {!narrow && <Initial name={profile.name} />}
          <Words variant="bodyStrong" numberOfLines={1} style={layout.shrink}>
            {profile.name}
          </Words>
          <View>
            <ChevronDown size={18} color={palette.text} />
          </View>
        </View>
      </TouchableRipple>
      {open && <ProfileSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    minHeight: SIZE.tap,
    justifyContent: 'center',
    paddingHorizontal: SPACE.gap,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  initial: { marginLeft: -5, width: 32, height: 32, borderRadius: RADIUS.pill },
});
