import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

export function Rule() {
  return <Divider style={styles.rule} />;
}

const styles = StyleSheet.create({ rule: { height: 1 } });
