import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { COLORS } from '../../theme';
import { Card, Icon, Row, Stack, Text } from '../ui';
import TaskList from './TaskList';

/** A day's name and exercise count. A tap shows or hides its exercises. */
const UpcomingDay = ({ date, tasks }) => {
  const { t } = useTranslation();
  const { formatRelativeDay } = useTimeFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasTasks = tasks.length > 0;
  const toggleProps = hasTasks && {
    'aria-expanded': isExpanded,
    onPress: () => setIsExpanded(!isExpanded),
  };
  const chevron = isExpanded ? 'chevron-up' : 'chevron-down';
  return (
    <>
      <Card tone={isExpanded ? 'tint' : undefined} {...toggleProps}>
        <Row gap="sm">
          <Stack isFlexible>
            <Text variant="bodyStrong">{formatRelativeDay(date)}</Text>
          </Stack>
          <Text isMuted>
            {hasTasks ? t('program.dueCount', { count: tasks.length }) : t('program.restDay')}
          </Text>
          <Icon name={hasTasks ? chevron : 'weather-night'} color={COLORS.textSecondary} />
        </Row>
      </Card>
      {isExpanded && <TaskList tasks={tasks} />}
    </>
  );
};

export default UpcomingDay;
