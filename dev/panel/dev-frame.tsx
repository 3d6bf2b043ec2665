import { useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  Text,
  useColorScheme,
  View,
} from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { layout } from '@/components/layout';
import { DARK_THEME, LIGHT_THEME } from '@/theme/paper-theme';
import { SimulatorPanel, type PanelProps } from './simulator-panel';

/** Gives the panel's opener a strip of its own above the app, so that it covers nothing. */
export function DevFrame({
  children,
  ...panel
}: PanelProps & { children: ReactNode }) {
  const [open, setOpen] = useState(false);
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const { tint, text } = theme.palette.quiet;
  return (
    <SafeAreaProvider>
      <SafeAreaView edges={['top']} style={{ backgroundColor: tint }}>
        <Pressable
          role="button"
          aria-label="Simulator"
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={[layout.centered, styles.strip]}
        >
          <Text style={[styles.opener, { color: text }]}>
            {open ? 'Close simulator' : 'Simulator'}
          </Text>
        </Pressable>
      </SafeAreaView>
      <View style={layout.fill}>
        <SafeAreaProvider>{children}</SafeAreaProvider>
        {open && (
          <ThemeProvider theme={theme}>
            <SimulatorPanel {...panel} />
          </ThemeProvider>
        )}
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  strip: { height: 28 },
  opener: { fontSize: 12, fontWeight: '600' },
});
