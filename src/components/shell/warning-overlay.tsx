import { usePathname } from 'expo-router';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useStores } from '@/hooks/use-stores';
import { ALERT_WORDS, type Warning } from '@/store/alert-store';
import { usePalette } from '@/theme/paper-theme';
import { SPACE } from '@/theme/space';
import { Banner } from '../banner';
import { layout } from '../layout';
import { WARNING_BANNERS } from '../measure/meal-messages';

function spoken(warning: Warning, showing: Warning[]) {
  const { title, detail } = ALERT_WORDS[warning];
  return showing.includes(warning) ? `${title}. ${detail}` : undefined;
}

/** Speaks each warning, and shows it over any screen but Measure, which has its own place for it. */
export function WarningOverlay() {
  const { showing } = useStore(useStores().alerts);
  const { top } = useSafeAreaInsets();
  const floating = { boxShadow: `0 4px 20px ${usePalette().scrim}` };
  const onMeasure = usePathname() === '/';
  useAnnouncement(spoken('strongChew', showing));
  useAnnouncement(spoken('lowBattery', showing));

  if (onMeasure || showing.length === 0) return null;
  return (
    <Portal>
      <View
        style={[
          layout.column,
          layout.tightStack,
          layout.untouchable,
          { marginTop: top + SPACE.tight },
        ]}
      >
        {showing.map((warning) => (
          <Banner
            key={warning}
            {...WARNING_BANNERS[warning]}
            style={floating}
          />
        ))}
      </View>
    </Portal>
  );
}
