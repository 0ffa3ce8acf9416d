import { useState } from 'react';
import { useProfileUpdate } from '../../api/services/Account.Service';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Chip, ErrorNotice, ListRow, Sheet, Stack } from '../ui';

/** A row for the profile's `field`. It opens a sheet in which choosing one of `values` saves it. */
const PreferenceRow = ({ icon, title, field, values, formatValue }) => {
  const [isOpen, setIsOpen] = useState(false);
  const currentValue = useCurrentUser()[field];
  const update = useProfileUpdate();
  const selectedValue = update.isPending ? update.variables[field] : currentValue;

  const closeSheet = () => {
    setIsOpen(false);
    update.reset();
  };

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={formatValue(currentValue)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={title}
        onClose={closeSheet}
        footer={update.isError && <ErrorNotice error={update.error} />}
      >
        <Stack role="radiogroup" aria-label={title} gap="sm">
          {values.map(value => (
            <Chip
              key={value}
              label={formatValue(value)}
              isSelected={value === selectedValue}
              isDisabled={update.isPending}
              onPress={() => update.mutate({ [field]: value }, { onSuccess: closeSheet })}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
};

export default PreferenceRow;
