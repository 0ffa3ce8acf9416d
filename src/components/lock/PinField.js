import { PIN_LENGTH } from '../../store/lockPin';
import { FormTextField } from '../ui';

const PinField = props => (
  <FormTextField
    secureTextEntry
    autoComplete="off"
    keyboardType="number-pad"
    maxLength={PIN_LENGTH}
    {...props}
  />
);

export default PinField;
