import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../../functions/domain/accounts/schema';
import { Button, FormTextField } from '../ui';

const PasswordField = ({ isNew = false, ...props }) => {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      name="password"
      label={t('account.password')}
      hint={isNew && t('account.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      trailing={
        <Button
          variant="text"
          label={t(isRevealed ? 'account.hide' : 'account.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
};

export default PasswordField;
