import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '@/hooks/navigation';
import { SPACE } from '@/theme/space';
import { layout } from './layout';
import { RoundButton } from './round-button';

interface BackBarProps {
  /** An action for the far end. */
  children?: ReactNode;
}

export function BackBar({ children }: BackBarProps) {
  return (
    <View style={[layout.ends, styles.bar]}>
      <RoundButton icon={ArrowLeft} label="Back" onPress={useGoBack()} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The icons line up with the page's edge; their tap areas reach past it.
  bar: { marginHorizontal: -SPACE.gap },
});
