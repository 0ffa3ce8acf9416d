import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EARLIEST_BIRTH_DATE, isMinor } from '../../../functions/domain/accounts/age';
import { DISCIPLINES } from '../../../functions/domain/people';
import { parseTypedDate } from '../../../functions/domain/time';
import { Card, FormChipGroup, FormDateField, FormTextField } from '../ui';

/** The personal details of sign-up and of the profile form. */
const DetailsFields = ({ control, today, isPatient = true }) => {
  const { t } = useTranslation();
  const dob = parseTypedDate(useWatch({ control, name: 'dob' }) ?? '');
  return (
    <Card gap="lg">
      <FormTextField
        control={control}
        name="name"
        label={t('account.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {isPatient && (
        <FormDateField
          control={control}
          name="dob"
          label={t('account.dob')}
          minimumDate={EARLIEST_BIRTH_DATE}
          maximumDate={today}
        />
      )}
      {isMinor(dob, today) && (
        <FormTextField
          control={control}
          name="guardianName"
          label={t('account.guardian')}
          hint={t('account.guardianHint')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
      <FormTextField
        control={control}
        name="phone"
        label={t('account.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      {isPatient && (
        <FormChipGroup
          control={control}
          name="disciplines"
          label={t('account.disciplinesQuestion')}
          hint={t('account.disciplinesHint')}
          options={DISCIPLINES.map(value => ({ value, label: t(`disciplines.${value}`) }))}
          isMultiple
          isStacked
        />
      )}
    </Card>
  );
};

export default DetailsFields;
