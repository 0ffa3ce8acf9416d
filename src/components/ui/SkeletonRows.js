import { RADII } from '../../theme';
import Card from './Card';
import Row from './Row';
import Skeleton from './Skeleton';
import Stack from './Stack';

const SkeletonRows = ({ count = 4, hasAvatar = true }) => (
  <Stack>
    {Array.from({ length: count }, (_, index) => (
      <Card key={index}>
        <Row>
          {hasAvatar && <Skeleton width={48} height={48} radius={RADII.pill} />}
          <Stack gap="sm" isFlexible>
            <Skeleton width="55%" />
            <Skeleton width="85%" height={12} />
          </Stack>
        </Row>
      </Card>
    ))}
  </Stack>
);

export default SkeletonRows;
