import { useTranslation } from 'react-i18next';
import { describePlanChange } from '../../../functions/domain/format/planChange';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { IconWell, Row, Stack, Text } from '../ui';

const CHANGE_ICONS = {
  created: { icon: 'flag-outline' },
  added: { icon: 'plus', tone: 'success' },
  removed: { icon: 'minus', tone: 'danger' },
  edited: { icon: 'pencil-outline' },
  order: { icon: 'swap-vertical' },
  precautions: { icon: 'alert-outline', tone: 'attention' },
  startDate: { icon: 'calendar-outline' },
  endDate: { icon: 'calendar-outline' },
};

const PlanChangeList = ({ changes }) => {
  const { t } = useTranslation();
  const timeFormat = useTimeFormat();
  if (changes.length === 0) return <Text isMuted>{t('planHistory.unchanged')}</Text>;

  return changes.map((change, index) => {
    const { title, details } = describePlanChange(change, timeFormat);
    return (
      <Row key={index} align="flex-start">
        <IconWell size={28} {...CHANGE_ICONS[change.kind]} />
        <Stack gap="none" isFlexible>
          <Text>{title}</Text>
          {details.map(detail => (
            <Text key={detail} variant="small" isMuted>
              {detail}
            </Text>
          ))}
        </Stack>
      </Row>
    );
  });
};

export default PlanChangeList;
