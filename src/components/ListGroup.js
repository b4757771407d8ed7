import { Children, createContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants';
import Card from './Card';

export const IsInListGroupContext = createContext(false);

/** ListRows in one white card with dividers, as in a menu. */
export default function ListGroup({ children }) {
  return (
    <Card style={styles.group}>
      <IsInListGroupContext value>
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
      </IsInListGroupContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, overflow: 'hidden', padding: 0 },
  divided: { borderTopColor: colors.divider, borderTopWidth: 1 },
});
