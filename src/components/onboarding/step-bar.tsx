import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/paper-theme';
import { SIZE, SPACE } from '@/theme/space';
import { TABULAR } from '@/theme/type-scale';
import { layout } from '../layout';
import { RoundButton } from '../round-button';
import { TapShield } from '../tap-shield';
import { Words } from '../words';

interface StepBarProps {
  step: number;
  steps: number;
  onBack: (() => void) | null;
}

export function StepBar({ step, steps, onBack }: StepBarProps) {
  const { track, text } = usePalette();
  return (
    <View style={[layout.row, styles.bar]}>
      <TapShield key={step} />
      {onBack && (
        <View style={styles.back}>
          <RoundButton icon={ArrowLeft} label="Back" onPress={onBack} />
        </View>
      )}
      <View style={[layout.fill, { backgroundColor: track }]}>
        <View
          style={[
            styles.line,
            { width: `${(step / steps) * 100}%`, backgroundColor: text },
          ]}
        />
      </View>
      <Words
        variant="detail"
        tone="quiet"
        style={TABULAR}
      >{`${step} of ${steps}`}</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: SIZE.tap },
  back: { marginHorizontal: -SPACE.gap },
  line: { height: 3 },
});
