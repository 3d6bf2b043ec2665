import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useAnnouncement } from '@/hooks/use-announcement';
import { RADIUS, SPACE } from '@/theme/space';
import { PillButton } from './pill-button';
import { useCoversScreen } from './shell/coverable';
import { TapShield } from './tap-shield';
import { Words } from './words';

interface QuestionProps {
  title: string;
  detail: string;
  yes: string;
  no?: string;
  destructive?: boolean;
  onYes: () => void;
  onNo: () => void;
}

/** A dialog, shown for as long as it is rendered. Back or a tap outside means no. */
export function Question({
  title,
  detail,
  yes,
  no = 'Cancel',
  destructive,
  onYes,
  onNo,
}: QuestionProps) {
  useAnnouncement(title);
  useCoversScreen();
  return (
    <>
      <Portal>
        <Dialog visible onDismiss={onNo} style={styles.dialog}>
          <ScrollView
            role="alertdialog"
            aria-label={title}
            contentContainerStyle={styles.content}
          >
            <Words variant="heading" role="heading">
              {title}
            </Words>
            <Words tone="quiet">{detail}</Words>
          </ScrollView>
          <View style={[styles.content, styles.answers]}>
            <PillButton
              label={yes}
              variant={destructive ? 'destructive' : 'solid'}
              onPress={onYes}
            />
            <PillButton label={no} variant="outline" onPress={onNo} />
          </View>
        </Dialog>
      </Portal>
      <TapShield />
    </>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    marginVertical: 0,
    borderRadius: RADIUS.sheet,
  },
  content: { gap: SPACE.tight, paddingHorizontal: SPACE.section },
  answers: { paddingTop: SPACE.side, paddingBottom: SPACE.section },
});
