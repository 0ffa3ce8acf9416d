import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CONSENT_VERSION, listConsentsToRenew } from '../../../functions/domain/accounts/consents';
import {
  createPatientDetailsSchema,
  therapistDetailsSchema,
} from '../../../functions/domain/accounts/schema';
import { formatPhone } from '../../../functions/domain/formatPhone';
import { getDateInZone } from '../../../functions/domain/time';
import { useProfileUpdate } from '../../api/services/Account.Service';
import DetailsFields from '../../components/account/DetailsFields';
import GuardianConsentStep from '../../components/account/GuardianConsentStep';
import { Button, ErrorNotice, Screen } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { showToast } from '../../store/noticeStore';

const getFormValues = ({ role, name, phone, dob, guardianName, disciplines }) => ({
  name,
  phone: phone ? formatPhone(phone) : '',
  ...(role === 'patient' && { dob, guardianName, disciplines }),
});

const EditDetailsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const update = useProfileUpdate();
  const [pendingDetails, setPendingDetails] = useState(null);
  const isPatient = user.role === 'patient';
  const today = getDateInZone(Date.now(), user.timezone);
  const { control, handleSubmit, formState } = useSchemaForm(
    isPatient ? createPatientDetailsSchema(today) : therapistDetailsSchema,
    getFormValues(user),
  );
  const allowLeaving = useUnsavedGuard(formState.isDirty);

  const handleSaved = () => {
    showToast(t('profile.saved'));
    allowLeaving();
    navigation.goBack();
  };

  const saveDetails = details => update.mutate(details, { onSuccess: handleSaved });

  const submitForm = handleSubmit(details => {
    if (isPatient && listConsentsToRenew(user, details, today).length > 0)
      setPendingDetails(details);
    else saveDetails(details);
  });

  if (pendingDetails) {
    return (
      <GuardianConsentStep
        guardianName={pendingDetails.guardianName}
        kinds={listConsentsToRenew(user, pendingDetails, today)}
        isSaving={update.isPending}
        error={update.error}
        onAccept={() => saveDetails({ ...pendingDetails, consentVersion: CONSENT_VERSION })}
        onBack={() => setPendingDetails(null)}
      />
    );
  }

  const footer = (
    <>
      <ErrorNotice error={update.error} />
      <Button label={t('common.save')} isLoading={update.isPending} onPress={submitForm} />
    </>
  );

  return (
    <Screen title={t('profile.edit')} footer={footer} isForm>
      <DetailsFields control={control} today={today} isPatient={isPatient} />
    </Screen>
  );
};

export default EditDetailsScreen;
