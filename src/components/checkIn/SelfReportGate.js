import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { EmptyState, Notice, Screen } from '../ui';

const REQUIREMENTS = [
  {
    id: 'therapist',
    icon: 'calendar-plus',
    route: 'Booking',
    isMet: patient => patient.therapistIds.length > 0,
  },
  {
    id: 'consent',
    icon: 'shield-check-outline',
    route: 'Consents',
    isMet: patient => Boolean(patient.consentData),
  },
];

/** Shows `children`, or a screen named `title` that leads to what the patient still needs. */
const SelfReportGate = ({ title, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patient = useCurrentUser();
  const unmetRequirement = REQUIREMENTS.find(requirement => !requirement.isMet(patient));
  if (!unmetRequirement) return children;

  const { id, icon, route } = unmetRequirement;
  return (
    <Screen title={title}>
      <EmptyState
        icon={icon}
        title={t(`checkIn.needs.${id}.title`)}
        message={t(`checkIn.needs.${id}.message`)}
        actionLabel={t(`checkIn.needs.${id}.action`)}
        onAction={() => navigation.navigate(route)}
      />
      <Notice tone="neutral" message={t('checkIn.emergencyNumbers')} />
    </Screen>
  );
};

export default SelfReportGate;
