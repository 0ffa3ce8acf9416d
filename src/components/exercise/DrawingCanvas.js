import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { FRAME } from '../../../functions/domain/drawing/frame';
import { FONTS } from '../../theme';

const FULL_FRAME = { left: 0, width: FRAME.width };

// Memoized, so that an animation frame updates only the elements that moved.
const DrawingElement = memo(({ text, ...attributes }) =>
  text ? (
    <Text fontFamily={FONTS.bold} textAnchor="middle" {...attributes}>
      {text}
    </Text>
  ) : (
    <Path strokeLinecap="round" strokeLinejoin="round" {...attributes} />
  ),
);

const DrawingCanvas = ({ elements, crop = FULL_FRAME }) => (
  <Svg
    width="100%"
    height="100%"
    viewBox={`${crop.left} 0 ${crop.width} ${FRAME.height}`}
    style={StyleSheet.absoluteFill}
  >
    {elements.map((element, index) => (
      <DrawingElement key={index} {...element} />
    ))}
  </Svg>
);

export default DrawingCanvas;
