import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../theme';
import Card from './Card';

/** A card of ListRow or SwitchRow children, with a divider between them. */
const ListGroup = ({ children }) => (
  <Card gap="none" style={styles.group}>
    {Children.toArray(children).map((child, index) => (
      <View key={child.key} style={index > 0 && styles.divided}>
        {child}
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  group: { padding: 0 },
  divided: { borderTopWidth: 1, borderTopColor: COLORS.border },
});

export default ListGroup;
