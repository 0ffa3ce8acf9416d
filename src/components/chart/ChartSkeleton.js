import { Card, Skeleton, Stack } from '../ui';
import { PLOT_HEIGHT } from './chartStyle';

const BLOCK_HEIGHTS = [PLOT_HEIGHT / 2, PLOT_HEIGHT, PLOT_HEIGHT];

const ChartSkeleton = () => (
  <Stack>
    {BLOCK_HEIGHTS.map((height, index) => (
      <Card key={index}>
        <Skeleton width="50%" height={24} />
        <Skeleton width="80%" />
        <Skeleton height={height} />
      </Card>
    ))}
  </Stack>
);

export default ChartSkeleton;
