import { StyleSheet, View } from 'react-native';
import { TONES } from '../../theme';
import Icon from './Icon';

const IconWell = ({ icon, tone = 'tint', size = 40 }) => {
  const { color, backgroundColor } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.well, shape, { backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center' },
});

export default IconWell;
