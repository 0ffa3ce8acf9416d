// react-hook-form bindings. Each takes `control` and `name`, plus the props of the bound control.
import { useController } from 'react-hook-form';
import { describeError } from '../../utils/describeError';
import Checkbox from './Checkbox';
import ChipGroup from './ChipGroup';
import DateField from './DateField';
import NumberScale from './NumberScale';
import Stepper from './Stepper';
import TextField from './TextField';

const bindTextInput =
  Input =>
  ({ control, name, ...props }) => {
    const { field, fieldState } = useController({ control, name });
    return (
      <Input
        ref={field.ref}
        value={String(field.value ?? '')}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        errorText={describeError(fieldState.error)}
        {...props}
      />
    );
  };

const bindValueInput =
  Input =>
  ({ control, name, ...props }) => {
    const { field, fieldState } = useController({ control, name });
    return (
      <Input
        value={field.value}
        onChange={field.onChange}
        errorText={describeError(fieldState.error)}
        {...props}
      />
    );
  };

export const FormTextField = bindTextInput(TextField);
export const FormDateField = bindTextInput(DateField);
export const FormChipGroup = bindValueInput(ChipGroup);
export const FormCheckbox = bindValueInput(Checkbox);
export const FormNumberScale = bindValueInput(NumberScale);
export const FormStepper = bindValueInput(Stepper);
