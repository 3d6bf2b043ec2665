import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useToday } from '@/hooks/use-stores';
import { comparisonWords, periodTitle } from '@/lib/period-words';
import {
  includesDay,
  PERIOD_KINDS,
  periodAfter,
  periodBefore,
  type Period,
  type PeriodKind,
} from '@/lib/periods';
import { usePalette } from '@/theme/paper-theme';
import { RADIUS, SIZE, SPACE } from '@/theme/space';
import { layout } from '../layout';
import { RoundButton } from '../round-button';
import { tabAccess } from '../tab-access';
import { Words } from '../words';

const KIND_NAMES = { day: 'Day', week: 'Week', month: 'Month' };

interface KindSwitchProps {
  value: PeriodKind;
  onChange: (kind: PeriodKind) => void;
}

export function KindSwitch({ value, onChange }: KindSwitchProps) {
  const { text, page, rule } = usePalette();
  return (
    <View role="tablist" style={[styles.switch, { borderColor: rule }]}>
      {PERIOD_KINDS.map((kind) => (
        <TouchableRipple
          key={kind}
          {...tabAccess(KIND_NAMES[kind], kind === value)}
          borderless
          onPress={() => onChange(kind)}
          style={styles.segment}
        >
          <View
            style={[
              layout.centered,
              styles.thumb,
              { backgroundColor: kind === value ? text : page },
            ]}
          >
            <Words
              variant="detailStrong"
              maxFontSizeMultiplier={1.8}
              style={{ color: kind === value ? page : text }}
            >
              {KIND_NAMES[kind]}
            </Words>
          </View>
        </TouchableRipple>
      ))}
    </View>
  );
}

interface PeriodStepperProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodStepper({ period, onChange }: PeriodStepperProps) {
  const today = useToday();

  function stepTo(next: Period) {
    AccessibilityInfo.announceForAccessibility(periodTitle(next, today));
    onChange(next);
  }

  return (
    <View style={layout.tightRow}>
      <RoundButton
        icon={ChevronLeft}
        label={`Previous ${period.kind}`}
        tinted
        onPress={() => stepTo(periodBefore(period))}
      />
      <View accessible style={layout.fill}>
        <Words variant="bodyStrong" centered>
          {periodTitle(period, today)}
        </Words>
        <Words variant="detail" tone="quiet" centered>
          {comparisonWords(period, today)}
        </Words>
      </View>
      <RoundButton
        icon={ChevronRight}
        label={`Next ${period.kind}`}
        tinted
        disabled={includesDay(period, today)}
        onPress={() => stepTo(periodAfter(period))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switch: { flexDirection: 'row', borderRadius: RADIUS.pill, borderWidth: 1 },
  segment: {
    flex: 1,
    minHeight: SIZE.tap,
    padding: SPACE.hair,
    borderRadius: RADIUS.pill,
  },
  thumb: { flexGrow: 1, borderRadius: RADIUS.pill },
});
