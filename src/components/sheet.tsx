import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/hooks/navigation';
import { usePalette } from '@/theme/paper-theme';
import { RADIUS, SPACE } from '@/theme/space';
import { layout } from './layout';
import { RoundButton } from './round-button';
import { Words } from './words';

function Scrim(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Open for as long as it is rendered. We never call `dismiss`: a sheet that is
 * dismissed while closed does not open again.
 */
export function Sheet({ title, onClose, children }: SheetProps) {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);

  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.present();
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      // Otherwise VoiceOver treats the sheet as one element and skips its rows.
      accessible={false}
      onDismiss={onClose}
      topInset={top + SPACE.section}
      backdropComponent={Scrim}
      backgroundStyle={[styles.sheet, { backgroundColor: palette.raised }]}
      handleIndicatorStyle={{ backgroundColor: palette.rule }}
    >
      <BottomSheetScrollView>
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[layout.column, { paddingBottom: bottom + SPACE.inset }]}
        >
          <View style={[layout.row, styles.title]}>
            <Words variant="heading" role="heading" style={layout.fill}>
              {title}
            </Words>
            <RoundButton icon={X} label="Close" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: RADIUS.sheet },
  title: { marginRight: -SPACE.gap, paddingBottom: SPACE.tight },
});
