import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { useAnnouncement } from '@/hooks/use-announcement';
import { typedLength } from '@/lib/typed-input';
import { RADIUS, SIZE } from '@/theme/space';
import { MOST_GROWTH, TABULAR } from '@/theme/type-scale';
import { layout } from './layout';
import { Words } from './words';

type Keypad = Pick<
  TextInputProps,
  'autoCapitalize' | 'autoCorrect' | 'inputMode' | 'multiline' | 'placeholder'
>;

interface TextFieldProps<Values extends FieldValues> extends Keypad {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  problem: (text: string) => string | undefined;
  /** Shown as a count. `maxLength` would cut a pasted emoji in half. */
  limit?: number;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  problem,
  limit,
  ...keypad
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: problem } });
  const length = typedLength(value);
  useAnnouncement(error?.message);

  return (
    <View style={styles.field}>
      <View style={layout.ends}>
        <Words variant="label" tone="quiet" style={layout.shrink}>
          {label}
        </Words>
        {limit !== undefined && (
          <Words
            variant="detail"
            tone={length > limit ? 'tooStrong' : 'quiet'}
            style={TABULAR}
          >
            {`${length}/${limit}`}
          </Words>
        )}
      </View>
      <TextInput
        {...keypad}
        ref={ref}
        mode="outlined"
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={error !== undefined}
        maxFontSizeMultiplier={MOST_GROWTH}
        outlineStyle={styles.outline}
        style={keypad.multiline && styles.tall}
      />
      {error && (
        <Words variant="detail" tone="tooStrong">
          {error.message}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  outline: { borderRadius: RADIUS.field },
  tall: { minHeight: 2 * SIZE.tap },
});
