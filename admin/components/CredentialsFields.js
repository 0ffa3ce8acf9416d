import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DISCIPLINES } from '../../functions/domain/people';
import { getRegionName, STATE_CODES } from '../../functions/domain/regions';
import { describeError } from '../../src/utils/describeError';
import RemovableChip from './RemovableChip';
import { Field } from './ui';

const renderStateOption = state => (
  <option key={state} value={state}>
    {getRegionName(state, 'en')}
  </option>
);

/** Edits the `credentials` object of a react-hook-form `form`. */
const CredentialsFields = ({ form }) => {
  const { t } = useTranslation();
  const { control, register, watch, formState } = form;
  const errors = formState.errors.credentials ?? {};
  const { field: otherStates } = useController({ control, name: 'credentials.otherLicenseStates' });
  const selectedStates = [watch('credentials.licenseState'), ...otherStates.value];

  return (
    <>
      <fieldset className="field">
        <legend>Disciplines</legend>
        <div className="checkbox-row">
          {DISCIPLINES.map(discipline => (
            <label key={discipline} className="checkbox">
              <input type="checkbox" value={discipline} {...register('credentials.disciplines')} />
              {t(`disciplines.${discipline}`)}
            </label>
          ))}
        </div>
        {errors.disciplines && (
          <p className="field-error" role="alert">
            {describeError(errors.disciplines)}
          </p>
        )}
      </fieldset>
      <div className="field-pair">
        <Field
          as="select"
          label="License state"
          error={errors.licenseState}
          {...register('credentials.licenseState')}
        >
          <option value="">Choose a state</option>
          {STATE_CODES.map(renderStateOption)}
        </Field>
        <Field
          as="select"
          label="Also licensed in"
          value=""
          onChange={event => otherStates.onChange([...otherStates.value, event.target.value])}
        >
          <option value="">Add a state</option>
          {STATE_CODES.filter(state => !selectedStates.includes(state)).map(renderStateOption)}
        </Field>
      </div>
      {otherStates.value.length > 0 && (
        <ul className="chips" aria-label="Further licenses">
          {otherStates.value.map(state => (
            <RemovableChip
              key={state}
              name={getRegionName(state, 'en')}
              onRemove={() =>
                otherStates.onChange(otherStates.value.filter(code => code !== state))
              }
            />
          ))}
        </ul>
      )}
      <label className="checkbox">
        <input type="checkbox" {...register('credentials.boardCertified')} />
        <span className="lines">
          Board certified
          <span className="muted small">Patients can book only board-certified therapists.</span>
        </span>
      </label>
    </>
  );
};

export default CredentialsFields;
