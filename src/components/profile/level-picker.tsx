import Bell from 'lucide-react-native/icons/bell';
import BellMinus from 'lucide-react-native/icons/bell-minus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { View } from 'react-native';
import { THRESHOLDS, WARNING_LEVELS, type WarningLevel } from '@/lib/strength';
import { RadioRow } from '../disc-row';
import { LEVEL_NAMES } from '../strength-words';

// People read "Low" as "few warnings", and it is the opposite.
const EFFECTS = {
  low: { icon: BellRing, detail: 'The most warnings' },
  medium: { icon: Bell, detail: 'In between' },
  high: { icon: BellMinus, detail: 'The fewest warnings' },
};

export function levelRow(level: WarningLevel) {
  const title = `${LEVEL_NAMES[level]}: warns from ${THRESHOLDS[level]}`;
  return { title, ...EFFECTS[level] };
}

interface LevelPickerProps {
  value: WarningLevel;
  onChange: (level: WarningLevel) => void;
}

export function LevelPicker({ value, onChange }: LevelPickerProps) {
  return (
    <View role="radiogroup" aria-label="Warning level">
      {WARNING_LEVELS.map((level) => (
        <RadioRow
          key={level}
          {...levelRow(level)}
          checked={level === value}
          onPress={() => onChange(level)}
        />
      ))}
    </View>
  );
}
