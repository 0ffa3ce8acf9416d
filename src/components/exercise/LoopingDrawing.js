import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDrawingElements } from '../../../functions/domain/drawing';
import { FRAME_INTERVAL_MS, getLoopProgress } from '../../../functions/domain/drawing/playback';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { memoizeFunction } from '../../utils/memoizeFunction';
import DrawingCanvas from './DrawingCanvas';

const LoopingDrawing = ({ drawingId, language }) => {
  const viewRef = useRef(null);
  const frameIndexRef = useRef(0);
  const isOnScreen = useIsOnScreen(viewRef);
  const [progress, setProgress] = useState(0);
  // The loop repeats the same progress values, so each pose is computed only once.
  const getElements = useMemo(
    () => memoizeFunction(value => getDrawingElements(drawingId, { progress: value, language })),
    [drawingId, language],
  );

  useEffect(() => {
    if (!isOnScreen) return undefined;
    const timer = setInterval(() => {
      frameIndexRef.current += 1;
      setProgress(getLoopProgress(drawingId, frameIndexRef.current));
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [drawingId, isOnScreen]);

  return (
    <View ref={viewRef} collapsable={false} style={StyleSheet.absoluteFill}>
      <DrawingCanvas elements={getElements(progress)} />
    </View>
  );
};

export default LoopingDrawing;
