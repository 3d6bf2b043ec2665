import Bell from 'lucide-react-native/icons/bell';
import BellMinus from 'lucide-react-native/icons/bell-minus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { View } from 'react-native';
import { WARNING_LEVELS, type WarningLevel } from '@/lib/strength';
import { RadioRow } from '../disc-row';
import { LEVEL_LABELS } from '../strength-words';

const ICONS = { low: BellRing, medium: Bell, high: BellMinus };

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
          icon={ICONS[level]}
          title={LEVEL_LABELS[level]}
          checked={level === value}
          onPress={() => onChange(level)}
        />
      ))}
    </View>
  );
}
