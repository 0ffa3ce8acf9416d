import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../../functions/domain/accounts/schema';
import { Button, Field } from '../../components/ui';

export const EmailField = ({ form, hint }) => (
  <Field
    type="email"
    label="Email"
    autoComplete="username"
    hint={hint}
    error={form.formState.errors.email}
    {...form.register('email')}
  />
);

export const PasswordField = ({ form, isNew = false }) => {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <div className="password-field">
      <Field
        type={isRevealed ? 'text' : 'password'}
        label="Password"
        autoComplete={isNew ? 'new-password' : 'current-password'}
        hint={isNew ? t('account.passwordHint', { min: MIN_PASSWORD_LENGTH }) : undefined}
        error={form.formState.errors.password}
        {...form.register('password')}
      />
      <Button
        variant="text"
        label={isRevealed ? 'Hide' : 'Show'}
        onClick={() => setIsRevealed(!isRevealed)}
      />
    </div>
  );
};
