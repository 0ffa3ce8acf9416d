import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  passwordSignInSchema,
  passwordSignUpSchema,
} from '../../../functions/domain/accounts/schema';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Button, Card, ErrorNotice, SegmentedControl, Stack } from '../ui';
import CodeSignInForm from './CodeSignInForm';
import EmailField from './EmailField';
import PasswordField from './PasswordField';

const METHODS = ['password', 'code'];

/** `passwordMutation` takes `{ email, password }`, and signs in or signs up. */
const CredentialsCard = ({ passwordMutation, isSignUp = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [method, setMethod] = useState('password');
  const { control, handleSubmit, getValues, setFocus } = useSchemaForm(
    isSignUp ? passwordSignUpSchema : passwordSignInSchema,
  );
  const submitForm = handleSubmit(values => passwordMutation.mutate(values));

  return (
    <Card gap="lg">
      <SegmentedControl
        options={METHODS.map(value => ({ value, label: t(`signIn.methods.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'code' ? (
        <CodeSignInForm isSignUp={isSignUp} initialAddress={getValues('email')} />
      ) : (
        <>
          <EmailField
            control={control}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <PasswordField control={control} isNew={isSignUp} onSubmitEditing={submitForm} />
          <ErrorNotice error={passwordMutation.error} />
          <Stack gap="xs">
            <Button
              label={t(isSignUp ? 'common.continue' : 'signIn.submit')}
              isLoading={passwordMutation.isPending}
              onPress={submitForm}
            />
            {!isSignUp && (
              <Button
                variant="text"
                label={t('signIn.forgotPassword')}
                onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
              />
            )}
          </Stack>
        </>
      )}
    </Card>
  );
};

export default CredentialsCard;
