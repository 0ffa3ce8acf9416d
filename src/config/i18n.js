// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from '../assets/locale/en';
import es from '../assets/locale/es';

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  interpolation: { escapeValue: false },
});

// Each area has its own file; the files share top-level keys such as `errors`, so merge deeply.
Object.entries({ en, es }).forEach(([language, bundles]) =>
  bundles.forEach(bundle => i18n.addResourceBundle(language, 'translation', bundle, true)),
);

export default i18n;
