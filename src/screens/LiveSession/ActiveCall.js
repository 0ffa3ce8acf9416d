import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import CallDock from '../../components/call/CallDock';
import CallStage from '../../components/call/CallStage';
import CallStatusStrip from '../../components/call/CallStatusStrip';
import CallToolbar from '../../components/call/CallToolbar';
import CounterPanel from '../../components/call/CounterPanel';
import EndVisitButton from '../../components/call/EndVisitButton';
import { useCall } from '../../hooks/useCall';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { isFinalPhase } from '../../machines/callPhases';
import { requestConfirmation } from '../../store/noticeStore';
import TherapistDrawer from './TherapistDrawer';

const ActiveCall = ({ appointmentId, hasVideo, peerName, detailsQuery, onFinish }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTherapist = useCurrentUser().role === 'therapist';
  const isKeyboardVisible = useIsKeyboardVisible();
  const { machine, call } = useCall({ appointmentId, hasVideo });
  const [chosenDrawer, setChosenDrawer] = useState(null);

  const { phase, error, visitStatus, presence, counters } = call;
  const isFinished = isFinalPhase(phase);
  const isPatientHeld = presence?.isPatientHeld;
  const drawer = isTherapist && isPatientHeld ? (chosenDrawer ?? 'licensure') : chosenDrawer;

  const reportFinish = useEffectEvent(() => onFinish({ phase, error, visitStatus }));
  useEffect(() => {
    if (isFinished) reportFinish();
  }, [isFinished]);

  // The patient's location can change each time that they join.
  const { refetch: refetchDetails } = detailsQuery;
  const presenceRevision = presence?.revision;
  useEffect(() => {
    if (isTherapist && presenceRevision) refetchDetails();
  }, [isTherapist, presenceRevision, refetchDetails]);

  // The warning must not stay hidden behind a drawer that was already open.
  useEffect(() => {
    if (isPatientHeld) setChosenDrawer(null);
  }, [isPatientHeld]);

  usePreventRemove(!isFinished, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('call.leaveDialog.title'),
      message: t('call.leaveDialog.message'),
      confirmLabel: t('call.leave'),
      cancelLabel: t('call.leaveDialog.stay'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // A drawer takes the counters' space, so opening the counters closes it.
  const areCountersShown = counters.isVisible && !drawer;
  const toggleCounters = () => {
    setChosenDrawer(null);
    machine.runCounterCommand(areCountersShown ? 'hide' : 'show');
  };

  if (isFinished) return null;
  return (
    <>
      {!isKeyboardVisible && (
        <CallStatusStrip
          call={call}
          location={detailsQuery.data?.location}
          action={
            isTherapist &&
            presence && (
              <EndVisitButton
                appointmentId={appointmentId}
                isPatientAbsent={!detailsQuery.data?.location}
              />
            )
          }
        />
      )}
      <CallStage call={call} peerName={peerName} isCompact={Boolean(drawer)} />
      {areCountersShown && (
        <CounterPanel
          counters={counters}
          onCommand={isTherapist ? machine.runCounterCommand : undefined}
        />
      )}
      {isTherapist && presence && (
        <TherapistDrawer name={drawer} appointmentId={appointmentId} detailsQuery={detailsQuery} />
      )}
      {isTherapist && (
        <CallToolbar
          drawer={drawer}
          onChangeDrawer={setChosenDrawer}
          areCountersVisible={areCountersShown}
          onToggleCounters={toggleCounters}
        />
      )}
      {!isKeyboardVisible && <CallDock machine={machine} call={call} />}
    </>
  );
};

export default ActiveCall;
