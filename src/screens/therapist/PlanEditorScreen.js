import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActivePlans } from '../../api/services/Plan.Service';
import PlanEditorForm from '../../components/planEditor/PlanEditorForm';
import { QueryState, Screen } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** The discipline of the therapist's own plan, else one that the patient signed up for. */
const getInitialDiscipline = ({ id, disciplines }, patient, plans) =>
  disciplines.find(discipline =>
    plans.some(plan => plan.discipline === discipline && plan.therapistId === id),
  ) ??
  disciplines.find(discipline => patient.disciplines.includes(discipline)) ??
  disciplines[0];

const LoadedPlanEditor = ({ patient, today, plans }) => {
  const therapist = useCurrentUser();
  const [discipline, setDiscipline] = useState(() =>
    getInitialDiscipline(therapist, patient, plans),
  );

  return (
    <PlanEditorForm
      key={discipline}
      patient={patient}
      today={today}
      discipline={discipline}
      activePlan={plans.find(plan => plan.discipline === discipline) ?? null}
      onChangeDiscipline={setDiscipline}
    />
  );
};

const PlanEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const { patientId } = route.params;
  const query = useActivePlans(patientId);

  if (query.data) return <LoadedPlanEditor key={patientId} {...query.data} />;
  return (
    <Screen title={t('planEditor.editTitle')}>
      <QueryState query={query} />
    </Screen>
  );
};

export default PlanEditorScreen;
