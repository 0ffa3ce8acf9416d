import codePoints from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

const Icon = ({ name }) => (
  <span className="icon" aria-hidden data-glyph={String.fromCodePoint(codePoints[name])} />
);

export default Icon;
