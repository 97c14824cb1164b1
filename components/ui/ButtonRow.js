import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Layout';

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <Row gap="sm" isWrapping>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' },
});
