import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getOtherRole } from '../../../functions/domain/calls/presence';
import { useCallDetails } from '../../api/services/Call.Service';
import CallFrame from '../../components/call/CallFrame';
import JoinSheet from '../../components/call/JoinSheet';
import { Avatar, QueryState, Screen, Stack, Text } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { COLORS, SPACING } from '../../theme';
import ActiveCall from './ActiveCall';
import CallOutcome from './CallOutcome';

// Stays true, because the join sheet's own permission prompts take the app out of the foreground.
const useHasBeenVisible = () => {
  const isScreenVisible = useIsScreenVisible();
  const [hasBeenVisible, setHasBeenVisible] = useState(isScreenVisible);
  if (isScreenVisible && !hasBeenVisible) setHasBeenVisible(true);
  return hasBeenVisible;
};

/** Three steps: the join sheet, the call, and how it finished. */
const LiveSession = ({ appointmentId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const detailsQuery = useCallDetails(appointmentId);
  const hasBeenVisible = useHasBeenVisible();
  const [step, setStep] = useState({ name: 'prepare' });
  const peerName = detailsQuery.data?.peerName ?? t(`roles.${getOtherRole(role)}`);

  if (!detailsQuery.data && detailsQuery.isError && step.name === 'prepare') {
    return (
      <Screen title={t('call.title')}>
        <QueryState query={detailsQuery} />
      </Screen>
    );
  }

  return (
    <CallFrame>
      {step.name === 'prepare' && (
        <Stack align="center" style={styles.lobby}>
          <Avatar name={peerName} size={80} />
          <Text variant="heading" align="center" color={COLORS.onAction}>
            {peerName}
          </Text>
          {hasBeenVisible && (
            <JoinSheet
              appointmentId={appointmentId}
              onJoin={({ hasVideo }) => setStep({ name: 'call', hasVideo })}
              onClose={() => navigation.goBack()}
            />
          )}
        </Stack>
      )}
      {step.name === 'call' && (
        <ActiveCall
          appointmentId={appointmentId}
          hasVideo={step.hasVideo}
          peerName={peerName}
          detailsQuery={detailsQuery}
          onFinish={outcome => setStep({ name: 'outcome', outcome })}
        />
      )}
      {step.name === 'outcome' && (
        <CallOutcome
          appointmentId={appointmentId}
          outcome={step.outcome}
          peerName={peerName}
          onRejoin={() => setStep({ name: 'prepare' })}
        />
      )}
    </CallFrame>
  );
};

// Navigating here for another visit changes the params in place; the key restarts the steps.
const LiveSessionScreen = ({ route: { params } }) => (
  <LiveSession key={params.appointmentId} appointmentId={params.appointmentId} />
);

const styles = StyleSheet.create({
  lobby: { paddingTop: SPACING.max },
});

export default LiveSessionScreen;
