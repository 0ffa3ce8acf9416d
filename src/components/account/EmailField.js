import { useTranslation } from 'react-i18next';
import { FormTextField } from '../ui';

const EmailField = props => {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('account.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...props}
    />
  );
};

export default EmailField;
