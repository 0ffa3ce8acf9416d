import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../theme';
import { getInitials } from '../../utils/formatName';
import Text from './Text';

const Avatar = ({ name, size = 44 }) => (
  <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
    <Text
      variant="heading"
      color={COLORS.actionPressed}
      allowFontScaling={false}
      style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
    >
      {getInitials(name)}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.tintBorder,
    backgroundColor: COLORS.tint,
  },
});

export default Avatar;
