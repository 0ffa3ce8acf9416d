import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconWell, Row, Stack, Text } from '../ui';
import ChartLegend from './ChartLegend';
import { PLOT_HEIGHT } from './chartStyle';

/** `summary` is the chart in one sentence. `renderPlot(width)` is not called when `isEmpty`. */
const ChartCard = ({ icon, title, summary, badge, isEmpty, legend, renderPlot }) => {
  const [width, setWidth] = useState(0);
  return (
    <Card>
      <Row>
        <IconWell icon={icon} size={36} />
        <Text role="heading" aria-level={2} variant="subheading" style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text isMuted={isEmpty}>{summary}</Text>
      {badge}
      {!isEmpty && (
        <Stack>
          <View
            accessible
            role="img"
            aria-label={summary}
            onLayout={event => setWidth(event.nativeEvent.layout.width)}
            style={styles.plot}
          >
            {width > 0 && renderPlot(width)}
          </View>
          <ChartLegend entries={legend} />
        </Stack>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1 },
  plot: { minHeight: PLOT_HEIGHT, pointerEvents: 'none' },
});

export default ChartCard;
