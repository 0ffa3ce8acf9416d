import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WEEKDAYS } from '../../../functions/domain/visits/availability';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { SIZES, SPACING } from '../../theme';
import { formatWallClockTime, formatWeekday } from '../../utils/formatVisitTime';
import { formatTimeZone } from '../../utils/formatTimeZone';
import { Button, IconButton, ListGroup, Row, Stack, Text } from '../ui';
import WindowSheet from './WindowSheet';

const compareByStart = (first, second) => (first.start < second.start ? -1 : 1);

const WeekdayRow = ({ weekday, windows, onEdit }) => {
  const { t, i18n } = useTranslation();
  const day = formatWeekday(weekday, i18n.language);

  const renderWindow = ({ start, end }) => {
    const range = [start, end].map(time => formatWallClockTime(time, i18n.language)).join(' – ');
    return (
      <Button
        key={start}
        variant="tinted"
        label={range}
        aria-label={t('availability.editWindow', { day, range })}
        onPress={() => onEdit({ weekday, hours: { start, end } })}
        style={styles.windowButton}
      />
    );
  };

  return (
    <Row gap="sm" align="flex-start" style={styles.row}>
      <Stack justify="center" style={styles.cell}>
        <Text variant="bodyStrong">{formatWeekday(weekday, i18n.language, 'ddd')}</Text>
      </Stack>
      <Stack gap="sm" justify="center" isFlexible style={styles.cell}>
        {windows.map(renderWindow)}
        {windows.length === 0 && <Text isMuted>{t('availability.noHours')}</Text>}
      </Stack>
      <IconButton
        icon="plus"
        label={t('availability.addWindow', { day })}
        onPress={() => onEdit({ weekday })}
      />
    </Row>
  );
};

const WeeklyHours = ({ availability }) => {
  const { t } = useTranslation();
  const { timeZone } = useTimeFormat();
  const zone = formatTimeZone(timeZone);
  const [editedWindow, setEditedWindow] = useState(null);

  return (
    <>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="subheading">
          {t('availability.weeklyHours')}
        </Text>
        <Text isMuted>{t('availability.weeklyHint', { zone })}</Text>
      </Stack>
      <ListGroup>
        {WEEKDAYS.map(weekday => (
          <WeekdayRow
            key={weekday}
            weekday={weekday}
            windows={availability.windows
              .filter(entry => entry.weekday === weekday)
              .sort(compareByStart)}
            onEdit={setEditedWindow}
          />
        ))}
      </ListGroup>
      {editedWindow && (
        <WindowSheet
          availability={availability}
          {...editedWindow}
          onClose={() => setEditedWindow(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
  cell: { minWidth: SPACING.max, minHeight: SIZES.button },
  windowButton: { paddingHorizontal: SPACING.xs },
});

export default WeeklyHours;
