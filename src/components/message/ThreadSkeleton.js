import { RADII } from '../../theme';
import { Skeleton, Stack } from '../ui';

const BUBBLES = [
  { align: 'flex-start', width: '70%', height: 64 },
  { align: 'flex-end', width: '55%', height: 44 },
  { align: 'flex-start', width: '45%', height: 44 },
  { align: 'flex-end', width: '75%', height: 64 },
];

const ThreadSkeleton = () => (
  <Stack gap="xxl">
    {BUBBLES.map(({ align, ...size }, index) => (
      <Stack key={index} align={align}>
        <Skeleton radius={RADII.card} {...size} />
      </Stack>
    ))}
  </Stack>
);

export default ThreadSkeleton;
