import { useTranslation } from 'react-i18next';
import { MINUTE_MS, toZonedMoment } from '../../../functions/domain/time';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { getFirstName } from '../../utils/formatName';
import { Avatar, Row, Stack, Text } from '../ui';

const getGreetingKey = hour => {
  if (hour < 12) return 'home.goodMorning';
  return hour < 18 ? 'home.goodAfternoon' : 'home.goodEvening';
};

const GreetingHeader = () => {
  const { t } = useTranslation();
  const { name, timezone } = useCurrentUser();
  const hour = toZonedMoment(useNow(MINUTE_MS), timezone).hour();
  return (
    <Row>
      <Avatar name={name} />
      <Stack gap="none" isFlexible>
        <Text variant="small" isMuted>
          {t(getGreetingKey(hour))}
        </Text>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {getFirstName(name)}
        </Text>
      </Stack>
    </Row>
  );
};

export default GreetingHeader;
