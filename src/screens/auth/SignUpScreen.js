import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isMinor } from '../../../functions/domain/accounts/age';
import {
  acceptanceSchema,
  createPatientDetailsSchema,
} from '../../../functions/domain/accounts/schema';
import { US_TIME_ZONES } from '../../../functions/domain/accounts/timeZones';
import { getDateInZone } from '../../../functions/domain/time';
import { useSignUpCompletion } from '../../api/services/Account.Service';
import { usePasswordSignUp } from '../../api/services/Credential.Service';
import { useEndSession } from '../../api/services/Session.Service';
import ConsentStep from '../../components/account/ConsentStep';
import CredentialsCard from '../../components/account/CredentialsCard';
import DetailsFields from '../../components/account/DetailsFields';
import InviteLink from '../../components/account/InviteLink';
import { Button, ErrorNotice, Screen, Text } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useLogin } from '../../store/sessionStore';
import { confirmDiscard } from '../../utils/confirmDiscard';
import { getDeviceTimeZone } from '../../utils/deviceLocale';

const STEPS = ['credentials', 'details', 'consents'];
const EMPTY_DETAILS = { name: '', dob: '', guardianName: '', phone: '', disciplines: [] };

/** The forms live here, above the steps, so going back or changing the address loses nothing. */
const SignUpScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const login = useLogin();
  const passwordSignUp = usePasswordSignUp();
  const completion = useSignUpCompletion();
  const endSession = useEndSession();
  const timezone = getDeviceTimeZone() ?? US_TIME_ZONES[0];
  const today = getDateInZone(Date.now(), timezone);
  const detailsForm = useSchemaForm(createPatientDetailsSchema(today), EMPTY_DETAILS);
  const consentForm = useSchemaForm(acceptanceSchema, { telehealth: false, data: false });
  const [details, setDetails] = useState(null);
  const { isDirty } = detailsForm.formState;
  const [consentError] = Object.values(consentForm.formState.errors);

  usePreventRemove(login !== null || isDirty, async ({ data }) => {
    if (login && details) {
      setDetails(null);
    } else if (!isDirty || (await confirmDiscard())) {
      await endSession.mutateAsync();
      navigation.dispatch(data.action);
    }
  });

  const renderStep = (step, content, footer) => (
    <Screen
      key={step}
      title={t(`signUp.steps.${step}`)}
      subtitle={t('signUp.progress', { step: STEPS.indexOf(step) + 1, total: STEPS.length })}
      footer={footer}
      isForm
    >
      {content}
    </Screen>
  );

  if (!login) {
    return renderStep(
      'credentials',
      <>
        <Text isMuted>{t('signUp.introduction')}</Text>
        <CredentialsCard passwordMutation={passwordSignUp} isSignUp />
      </>,
    );
  }

  if (!details) {
    return renderStep(
      'details',
      <>
        <DetailsFields control={detailsForm.control} today={today} />
        <InviteLink />
      </>,
      <Button
        label={t('common.continue')}
        onPress={detailsForm.handleSubmit(values => setDetails(values))}
      />,
    );
  }

  return renderStep(
    'consents',
    <ConsentStep
      control={consentForm.control}
      login={login}
      guardianName={isMinor(details.dob, today) && details.guardianName}
    />,
    <>
      <ErrorNotice error={consentError ? { reason: 'bothConsentsRequired' } : completion.error} />
      <Button
        label={t('signUp.submit')}
        isLoading={completion.isPending}
        onPress={consentForm.handleSubmit(consents =>
          completion.mutate({ ...details, timezone, consents }),
        )}
      />
    </>,
  );
};

export default SignUpScreen;
