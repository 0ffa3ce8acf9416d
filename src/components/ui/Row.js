import { StyleSheet } from 'react-native';
import Stack from './Stack';

const Row = ({ align = 'center', canWrap = false, style, ...props }) => (
  <Stack align={align} style={[styles.row, canWrap && styles.wrapping, style]} {...props} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});

export default Row;
