import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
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
import { useCoversScreen } from './shell/coverable';
import { TapShield } from './tap-shield';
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

// The library's own ground and grip announce themselves as sliders.
function Ground({ style }: BottomSheetBackgroundProps) {
  return (
    <View
      style={[style, styles.sheet, { backgroundColor: usePalette().raised }]}
    />
  );
}

function Grip() {
  return <View style={[styles.grip, { backgroundColor: usePalette().rule }]} />;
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
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);

  useCoversScreen();
  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.present();
  }, []);

  return (
    <>
      <TapShield />
      <BottomSheetModal
        ref={sheet}
        // Otherwise VoiceOver treats the sheet as one element and skips its rows.
        accessible={false}
        onDismiss={onClose}
        topInset={top + SPACE.section}
        backdropComponent={Scrim}
        backgroundComponent={Ground}
        handleComponent={Grip}
      >
        <BottomSheetScrollView>
          <View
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
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: RADIUS.sheet },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    margin: 10,
    borderRadius: RADIUS.pill,
  },
  title: { marginRight: -SPACE.gap, paddingBottom: SPACE.tight },
});
