import { Switch } from 'react-native';
import { COLORS } from '../../theme';
import ListRow from './ListRow';

const SwitchRow = ({ title, value, onChange, isDisabled, ...props }) => (
  <ListRow
    title={title}
    trailing={
      <Switch
        aria-label={title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: COLORS.inputBorder, true: COLORS.action }}
        thumbColor={COLORS.card}
      />
    }
    {...props}
  />
);

export default SwitchRow;
