import { useTranslation } from 'react-i18next';
import { shouldOfferTimeZone } from '../../../functions/domain/accounts/timeZones';
import { MINUTE_MS } from '../../../functions/domain/time';
import { useProfileUpdate } from '../../api/services/Account.Service';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { getDeviceTimeZone } from '../../utils/deviceLocale';
import { formatTimeZone } from '../../utils/formatTimeZone';
import { Button, ErrorNotice, Notice, Row } from '../ui';

const TimeZoneNotice = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const now = useNow(MINUTE_MS);
  const acceptance = useProfileUpdate();
  const dismissal = useProfileUpdate();
  const deviceTimeZone = getDeviceTimeZone();
  if (!shouldOfferTimeZone(user, deviceTimeZone, now)) return null;

  return (
    <Notice
      icon="earth"
      title={t('accountNotices.timeZoneTitle')}
      message={t('accountNotices.timeZoneMessage', {
        context: user.role,
        deviceZone: formatTimeZone(deviceTimeZone),
        profileZone: formatTimeZone(user.timezone),
      })}
    >
      <ErrorNotice error={acceptance.error ?? dismissal.error} />
      <Row gap="sm" canWrap>
        <Button
          isFlexible
          label={t('accountNotices.switchTimeZone')}
          isLoading={acceptance.isPending}
          onPress={() => acceptance.mutate({ timezone: deviceTimeZone })}
        />
        <Button
          variant="outlined"
          isFlexible
          label={t('accountNotices.keepTimeZone')}
          isLoading={dismissal.isPending}
          onPress={() => dismissal.mutate({ declinedTimezone: deviceTimeZone })}
        />
      </Row>
    </Notice>
  );
};

export default TimeZoneNotice;
