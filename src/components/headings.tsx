import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextRoom } from '@/hooks/use-text-room';
import { SPACE } from '@/theme/space';
import { TABULAR } from '@/theme/type-scale';
import { layout } from './layout';
import { Words } from './words';

interface PageTitleProps {
  title: string;
  above?: string;
  below?: string;
}

export function PageTitle({ title, above, below }: PageTitleProps) {
  const { narrow } = useTextRoom();
  return (
    <View style={styles.title}>
      {above !== undefined && (
        <Words variant="detail" tone="quiet">
          {above}
        </Words>
      )}
      <Words variant={narrow ? 'narrowTitle' : 'title'} role="heading">
        {title}
      </Words>
      {below !== undefined && <Words tone="quiet">{below}</Words>}
    </View>
  );
}

interface GroupProps {
  label: string;
  aside?: string;
  children?: ReactNode;
}

/** A label in capitals over what belongs under it. */
export function Group({ label, aside, children }: GroupProps) {
  return (
    <View>
      <View style={[layout.ends, styles.label]}>
        <Words
          variant="label"
          tone="quiet"
          role="heading"
          style={layout.shrink}
        >
          {label}
        </Words>
        {aside !== undefined && (
          <Words variant="detail" tone="quiet" style={TABULAR}>
            {aside}
          </Words>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: 6 },
  label: { paddingBottom: SPACE.tight },
});
