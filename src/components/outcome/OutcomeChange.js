import { useTranslation } from 'react-i18next';
import { Row, StatusPill, Text } from '../ui';

const DIRECTION_TONES = { better: 'success', worse: 'danger', same: 'neutral' };

const getIcon = difference => {
  if (difference === 0) return 'equal';
  return difference > 0 ? 'arrow-up' : 'arrow-down';
};

/** `change` is a result of assessChange. */
const OutcomeChange = ({ change: { difference, direction, isMeaningful } }) => {
  const { t } = useTranslation();
  const hasThreshold = isMeaningful !== null;

  return (
    <Row gap="sm" canWrap>
      <StatusPill
        tone={DIRECTION_TONES[direction]}
        icon={getIcon(difference)}
        label={t(`outcome.change.${direction}`, { amount: Math.abs(difference) })}
      />
      {hasThreshold && direction !== 'same' && (
        <Text variant="small" isMuted>
          {t(isMeaningful ? 'outcome.change.meaningful' : 'outcome.change.small')}
        </Text>
      )}
    </Row>
  );
};

export default OutcomeChange;
