import { useTranslation } from 'react-i18next';
import { getDevice } from '../../config/runtime';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePermissionRequests } from '../../hooks/usePermissionRequests';
import { useVisitLocation } from '../../hooks/useVisitLocation';
import { useIsOnline } from '../../store/connectivityStore';
import { Button, ErrorNotice, ListGroup, Notice, Sheet } from '../ui';
import JoinTips from './JoinTips';
import LocationRow from './LocationRow';
import PermissionRow from './PermissionRow';
import RegionQuestion from './RegionQuestion';

const ROLE_PERMISSIONS = {
  patient: ['camera', 'microphone', 'location'],
  therapist: ['camera', 'microphone'],
};

/** Checks camera, microphone and location. Every join passes through it. */
const JoinSheet = ({ appointmentId, onJoin, onClose }) => {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const isOnline = useIsOnline();
  const permissions = usePermissionRequests(ROLE_PERMISSIONS[role]);
  const visitLocation = useVisitLocation(appointmentId, permissions.location);

  const isPatient = role === 'patient';
  const isCameraDenied = permissions.camera === 'denied';
  const deniedPermission = ['microphone', 'camera'].find(name => permissions[name] === 'denied');
  const needsRegion = ['uncertain', 'noFix'].includes(visitLocation.status);
  const isLocationReady = !isPatient || visitLocation.status === 'known';
  const canJoin = isOnline && permissions.microphone === 'granted' && isLocationReady;

  return (
    <Sheet
      title={t('join.title')}
      onClose={onClose}
      footer={
        <Button
          icon={isCameraDenied ? 'phone-outline' : 'video-outline'}
          label={t(isCameraDenied ? 'join.audioOnly' : 'join.now')}
          isDisabled={!canJoin}
          onPress={() => onJoin({ hasVideo: !isCameraDenied })}
        />
      }
    >
      {!isOnline && (
        <Notice
          tone="attention"
          icon="wifi-off"
          title={t('common.offline')}
          message={t('join.disabled.offline')}
        />
      )}
      <ErrorNotice
        error={visitLocation.error}
        onRetry={visitLocation.status === 'failed' ? visitLocation.locateDevice : undefined}
      />
      {deniedPermission && (
        <Notice
          tone="attention"
          title={t(`join.denied.${deniedPermission}.title`)}
          message={t(`join.denied.${deniedPermission}.message`)}
        >
          <Button
            variant="outlined"
            icon="cog-outline"
            label={t('join.openSettings')}
            onPress={() => getDevice().permissions.openSettings()}
          />
        </Notice>
      )}
      {needsRegion && <RegionQuestion visitLocation={visitLocation} />}
      <ListGroup>
        <PermissionRow name="camera" icon="video-outline" status={permissions.camera} />
        <PermissionRow
          name="microphone"
          icon="microphone-outline"
          status={permissions.microphone}
        />
        {isPatient && <LocationRow visitLocation={visitLocation} />}
      </ListGroup>
      <JoinTips role={role} />
    </Sheet>
  );
};

export default JoinSheet;
