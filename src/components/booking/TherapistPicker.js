import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Stack } from '../ui';
import TherapistListSheet from './TherapistListSheet';
import TherapistOption from './TherapistOption';

const TherapistPicker = ({ options, selectedId, onSelect }) => {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const { discipline, therapists, hasMoreTherapists } = options;

  const selectFromList = therapistId => {
    setIsListOpen(false);
    onSelect(therapistId);
  };

  return (
    <>
      <Stack role="radiogroup" aria-label={t('roles.therapist')} gap="sm">
        {therapists.map(therapist => (
          <TherapistOption
            key={therapist.id}
            therapist={therapist}
            discipline={discipline}
            isSelected={therapist.id === selectedId}
            onPress={() => onSelect(therapist.id)}
          />
        ))}
      </Stack>
      {hasMoreTherapists && (
        <Button
          variant="tinted"
          label={t('booking.allTherapists')}
          onPress={() => setIsListOpen(true)}
        />
      )}
      {isListOpen && (
        <TherapistListSheet
          discipline={discipline}
          selectedId={selectedId}
          onSelect={selectFromList}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
};

export default TherapistPicker;
