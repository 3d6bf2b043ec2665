import type { ComponentType } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '@/theme/space';
import type { DrawingProps } from './drawings/drawing';
import { layout } from './layout';
import { PillButton, type PillButtonProps } from './pill-button';
import { Words } from './words';

interface PicturedMessageProps {
  drawing: ComponentType<DrawingProps>;
  title: string;
  detail?: string;
  action?: PillButtonProps;
}

export function PicturedMessage({
  drawing: Picture,
  title,
  detail,
  action,
}: PicturedMessageProps) {
  const { height } = useWindowDimensions();
  return (
    <View style={[layout.grow, layout.centered, styles.message]}>
      <Picture size={Math.min(200, height / 4)} />
      <View style={[layout.tightStack, styles.words]}>
        <Words variant="heading" role="heading" centered>
          {title}
        </Words>
        {detail !== undefined && (
          <Words tone="quiet" centered>
            {detail}
          </Words>
        )}
      </View>
      {action && (
        <View style={styles.action}>
          <PillButton {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACE.side, paddingVertical: SPACE.inset },
  words: { width: '100%', maxWidth: 320 },
  action: { minWidth: 200, maxWidth: '100%' },
});
