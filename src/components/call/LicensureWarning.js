import { useTranslation } from 'react-i18next';
import { listLicenseStates } from '../../../functions/domain/calls/licensure';
import { formatLocation } from '../../../functions/domain/format/note';
import { getRegionName } from '../../../functions/domain/regions';
import { useConfirmLicensure, useDeclineLicensure } from '../../api/services/Call.Service';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { requestConfirmation } from '../../store/noticeStore';
import { Button, ErrorNotice, Notice, Text } from '../ui';

const LicensureWarning = ({ appointmentId, details: { peerName, location } }) => {
  const { t, i18n } = useTranslation();
  const therapist = useCurrentUser();
  const confirmation = useConfirmLicensure();
  const cancellation = useDeclineLicensure();
  useAnnouncement(t('licensure.title'));

  const licenses = listLicenseStates(therapist)
    .map(state => getRegionName(state, i18n.language))
    .join(', ');

  const cancelVisit = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('licensure.cancelTitle'),
      message: t('licensure.cancelMessage', { name: peerName }),
      confirmLabel: t('licensure.cancel'),
      cancelLabel: t('common.back'),
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate({ appointmentId });
  };

  return (
    <>
      <Notice
        role="alert"
        tone="attention"
        title={t('licensure.title')}
        message={t('licensure.message', { location: formatLocation(location, i18n), licenses })}
      />
      <ErrorNotice error={confirmation.error ?? cancellation.error} />
      <Button
        label={t('licensure.confirm')}
        isLoading={confirmation.isPending}
        onPress={() => confirmation.mutate({ appointmentId, region: location.region })}
      />
      <Button
        variant="danger"
        label={t('licensure.cancel')}
        isLoading={cancellation.isPending}
        onPress={cancelVisit}
      />
      <Text variant="small" isMuted>
        {t('licensure.recorded')}
      </Text>
    </>
  );
};

export default LicensureWarning;
