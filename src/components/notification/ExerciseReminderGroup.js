import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatInstant, HOUR_MS } from '../../../functions/domain/time';
import { SPACING } from '../../theme';
import { ListGroup, Stepper, SwitchRow } from '../ui';

const DEFAULT_HOUR = 10;
const LAST_HOUR = 23;

/** `hour` is null while the reminder is off. */
const ExerciseReminderGroup = ({ hour, isDisabled, onChange }) => {
  const { t, i18n } = useTranslation();
  const formatHour = value =>
    formatInstant(value * HOUR_MS, 'LT', { timeZone: 'UTC', language: i18n.language });
  return (
    <ListGroup>
      <SwitchRow
        icon="alarm"
        title={t('notifications.reminder.title')}
        subtitle={t('notifications.reminder.hint')}
        value={hour !== null}
        isDisabled={isDisabled}
        onChange={isEnabled => onChange(isEnabled ? DEFAULT_HOUR : null)}
      />
      {hour !== null && (
        <View style={styles.hour}>
          <Stepper
            label={t('notifications.reminder.hour')}
            value={hour}
            min={isDisabled ? hour : 0}
            max={isDisabled ? hour : LAST_HOUR}
            formatValue={formatHour}
            onChange={onChange}
          />
        </View>
      )}
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  hour: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

export default ExerciseReminderGroup;
