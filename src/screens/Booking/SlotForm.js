import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmVisitSheet from '../../components/booking/ConfirmVisitSheet';
import SlotPicker from '../../components/booking/SlotPicker';
import { Button, EmptyState, QueryState, Screen, Text } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSlotSelection } from '../../hooks/useSlotSelection';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useIsOnline } from '../../store/connectivityStore';
import { showToast } from '../../store/noticeStore';
import { createClientId } from '../../utils/clientId';
import { describeError } from '../../utils/describeError';

// No slot can be saved after these refusals, so their explanation replaces the picker.
const BLOCKING_REASONS = [
  'bookingNeedsConsent',
  'patientNotBookable',
  'visitClosed',
  'visitStarted',
  'visitTooSoonToChange',
];

const getOtherTimezone = (options, role) =>
  (role === 'patient' ? options.therapist : options.patient).timezone;

// A copy of the selection, so that a refetch changes neither the open sheet nor a retry's input.
const createDraft = (options, { startAt, durationMin }, role) => ({
  clientId: createClientId(),
  startAt,
  durationMin,
  discipline: options.discipline,
  therapistId: options.therapist.id,
  therapistName: options.therapist.name,
  patientName: options.patient.name,
  isOnCareTeam: options.therapist.isOnCareTeam,
  otherTimezone: getOtherTimezone(options, role),
});

/**
 * The picker and confirmation of `mode` 'book' or 'reschedule'. `buildInput(draft)` returns the
 * input of `mutation`, and `children` go above the picker.
 */
const SlotForm = ({ mode, subtitle, query, mutation, buildInput, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { formatDateTime } = useTimeFormat();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState(null);
  // Placeholder data holds the previous therapist's times.
  const options = query.isPlaceholderData ? undefined : query.data;
  const selection = useSlotSelection(options);
  const title = t(`booking.${mode}.title`);

  const openConfirmation = () => {
    mutation.reset();
    setDraft(createDraft(options, selection, role));
  };

  // The sheet stays open during a save, because it shows the error if the save fails.
  const closeConfirmation = () => {
    if (!mutation.isPending) setDraft(null);
  };

  const handleSuccess = () => {
    setDraft(null);
    showToast(t(`booking.${mode}.done`));
    navigation.goBack();
  };

  const saveDraft = () =>
    mutation.mutate(buildInput(draft), {
      onSuccess: handleSuccess,
      onError: () => query.refetch(),
    });

  const renderPicker = ({ therapist }) =>
    therapist ? (
      <SlotPicker selection={selection} otherTimezone={getOtherTimezone(options, role)} />
    ) : (
      <EmptyState
        icon="account-search-outline"
        title={t(`booking.noTherapist.${role}.title`)}
        message={t(`booking.noTherapist.${role}.message`)}
      />
    );

  if (BLOCKING_REASONS.includes(query.error?.reason)) {
    const canGiveConsent = role === 'patient' && query.error.reason === 'bookingNeedsConsent';
    return (
      <Screen title={title}>
        <EmptyState
          icon="calendar-lock-outline"
          title={describeError(query.error)}
          actionLabel={canGiveConsent ? t('booking.openConsents') : undefined}
          onAction={() => navigation.navigate('Consents')}
        />
      </Screen>
    );
  }

  const footer = selection.day && (
    <>
      {selection.startAt !== null && (
        <Text variant="bodyStrong" align="center">
          {formatDateTime(selection.startAt)}
        </Text>
      )}
      <Button
        label={t(selection.startAt === null ? 'booking.chooseTime' : 'common.continue')}
        isDisabled={selection.startAt === null || !isOnline}
        onPress={openConfirmation}
      />
    </>
  );

  return (
    <Screen title={title} subtitle={subtitle} footer={footer} isForm onRefresh={query.refetch}>
      {children}
      <QueryState query={{ ...query, data: options }}>{renderPicker}</QueryState>
      {draft && (
        <ConfirmVisitSheet
          draft={draft}
          confirmLabel={t(`booking.${mode}.confirm`)}
          isSaving={mutation.isPending}
          error={mutation.error}
          onConfirm={saveDraft}
          onClose={closeConfirmation}
        />
      )}
    </Screen>
  );
};

export default SlotForm;
