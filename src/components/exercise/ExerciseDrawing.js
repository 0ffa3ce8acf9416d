import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const ExerciseDrawing = ({ style }) => (
  <View aria-hidden style={[styles.frame, style]}>
    <Svg width="100%" height="100%" viewBox="0 0 400 300">
      <Path d="M0 0H400V300H0Z" fill="#E8F7FA" />
    </Svg>
  </View>
);

const styles = StyleSheet.create({ frame: { aspectRatio: 4 / 3, overflow: 'hidden' } });

export default ExerciseDrawing;
