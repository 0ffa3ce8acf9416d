import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../functions/domain/people';
import { Button } from '../ui';

/** Switches the language before sign-in. Afterwards the profile's language applies. */
const LanguageToggle = () => {
  const { t, i18n } = useTranslation();
  const otherLanguage = LANGUAGES.find(language => language !== i18n.language);
  return (
    <Button
      variant="text"
      icon="web"
      label={t(`languages.${otherLanguage}`)}
      onPress={() => i18n.changeLanguage(otherLanguage)}
    />
  );
};

export default LanguageToggle;
