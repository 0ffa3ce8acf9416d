import { useTranslation } from 'react-i18next';
import { useSaveAvailability } from '../../api/services/Availability.Service';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../store/connectivityStore';
import { showToast } from '../../store/noticeStore';
import { Button, ErrorNotice, Row, Sheet } from '../ui';

/**
 * Saves the document that `buildAvailability(values)` returns for a valid `form`. With
 * `availabilityAfterRemoval`, a Remove button saves that document instead.
 */
const AvailabilityFormSheet = ({
  title,
  form,
  buildAvailability,
  availabilityAfterRemoval,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const mutation = useSaveAvailability(useCurrentUser().id);

  const saveAvailability = availability =>
    mutation.mutate(availability, {
      onSuccess: () => {
        showToast(t('availability.saved'));
        onClose();
      },
    });

  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <Row gap="sm" canWrap>
        {availabilityAfterRemoval && (
          <Button
            variant="danger"
            label={t('common.remove')}
            isFlexible
            isDisabled={!isOnline || mutation.isPending}
            onPress={() => saveAvailability(availabilityAfterRemoval)}
          />
        )}
        <Button
          label={t('common.save')}
          isFlexible
          isDisabled={!isOnline}
          isLoading={mutation.isPending}
          onPress={form.handleSubmit(values => saveAvailability(buildAvailability(values)))}
        />
      </Row>
    </>
  );

  return (
    <Sheet title={title} footer={footer} isDirty={form.formState.isDirty} onClose={onClose}>
      {children}
    </Sheet>
  );
};

export default AvailabilityFormSheet;
