// react-native-sortables needs the native worklets runtime. The browser tests cover dragging.
import { View } from 'react-native';

const Grid = ({ data, keyExtractor, renderItem }) =>
  data.map((item, index) => <View key={keyExtractor(item)}>{renderItem({ item, index })}</View>);

export default { Grid, Handle: View };
