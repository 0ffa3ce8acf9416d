import { useTimeFormat } from '../../hooks/useTimeFormat';
import { COLORS } from '../../theme';
import { formatVisitStart } from '../../utils/formatVisitTime';
import { Row, Text } from '../ui';
import VisitStatusPill from './VisitStatusPill';

const VisitTimeRow = ({ visit, hasStatus = true }) => {
  const timeFormat = useTimeFormat();
  return (
    <Row gap="sm" justify="space-between" canWrap>
      <Text variant="subheading" color={COLORS.action}>
        {formatVisitStart(visit, timeFormat)}
      </Text>
      {hasStatus && <VisitStatusPill status={visit.status} />}
    </Row>
  );
};

export default VisitTimeRow;
