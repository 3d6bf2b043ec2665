import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const DOUBLE_TAP_MS = 350;

/**
 * Swallows touches for a moment after it mounts, so that the second half of a
 * double tap does not land on whatever the first half brought up.
 */
export function TapShield() {
  const [raised, setRaised] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!raised) return null;
  return (
    <Portal>
      <View
        onStartShouldSetResponder={() => true}
        style={StyleSheet.absoluteFill}
      />
    </Portal>
  );
}
