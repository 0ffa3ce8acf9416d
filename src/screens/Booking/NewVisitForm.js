import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DISCIPLINES } from '../../../functions/domain/people';
import { useBookingOptions, useBookVisit } from '../../api/services/Booking.Service';
import TherapistPicker from '../../components/booking/TherapistPicker';
import { FieldFrame, SegmentedControl } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import SlotForm from './SlotForm';

const NewVisitForm = ({ patientId }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  // The server picks a default for each field that the user has not chosen.
  const [choice, setChoice] = useState({});
  const query = useBookingOptions({ patientId, ...choice });
  const mutation = useBookVisit();

  const options = query.data;
  const isPatient = user.role === 'patient';
  const disciplines = isPatient ? DISCIPLINES : user.disciplines;
  const selectedDiscipline = choice.discipline ?? options?.discipline;
  const hasTherapists = Boolean(options?.therapist) && options.discipline === selectedDiscipline;

  const buildInput = ({ clientId, therapistId, discipline, startAt, durationMin }) => ({
    clientId,
    patientId,
    therapistId,
    discipline,
    startAt,
    durationMin,
  });

  return (
    <SlotForm
      mode="book"
      subtitle={isPatient ? undefined : options?.patient.name}
      query={query}
      mutation={mutation}
      buildInput={buildInput}
    >
      {disciplines.length > 1 && (
        <FieldFrame label={t('booking.discipline')}>
          <SegmentedControl
            label={t('booking.discipline')}
            options={disciplines.map(value => ({
              value,
              label: t(`booking.disciplines.${value}`),
            }))}
            value={selectedDiscipline}
            onChange={discipline => setChoice({ discipline })}
          />
        </FieldFrame>
      )}
      {isPatient && hasTherapists && (
        <TherapistPicker
          options={options}
          selectedId={query.isPlaceholderData ? choice.therapistId : options.therapist.id}
          onSelect={therapistId => setChoice({ discipline: selectedDiscipline, therapistId })}
        />
      )}
    </SlotForm>
  );
};

export default NewVisitForm;
