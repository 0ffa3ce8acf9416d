import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatCalendarDate } from '../../../functions/domain/time';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { COLORS, RADII, SPACING } from '../../theme';
import { capitalizeText } from '../../utils/formatVisitTime';
import { IconButton, Row, Stack, Text, Touchable } from '../ui';

const DAY_WIDTH = 68;
const SCROLL_DISTANCE = 3 * (DAY_WIDTH + SPACING.sm);

const getDayKey = day => day.date;

const DayCard = ({ date, isToday, isSelected, onPress }) => {
  const { t } = useTranslation();
  const { language, formatDate } = useTimeFormat();
  const color = isSelected ? COLORS.onAction : COLORS.text;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date, 'long')}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text variant="small" color={color}>
        {isToday ? t('common.today') : capitalizeText(formatCalendarDate(date, 'ddd', language))}
      </Text>
      <Text variant="heading" color={color}>
        {formatCalendarDate(date, 'D', language)}
      </Text>
      <Text variant="small" color={color}>
        {formatCalendarDate(date, 'MMM', language)}
      </Text>
    </Touchable>
  );
};

/** The days that have a free start. The arrows scroll it for people who cannot swipe. */
const DayStrip = ({ days, today, selectedDate, onSelect }) => {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  const scrollBy = distance => {
    const offset = Math.max(0, listRef.current.getAbsoluteLastScrollOffset() + distance);
    listRef.current.scrollToOffset({ offset, animated: !isMotionReduced });
  };

  const renderDay = ({ item: { date } }) => (
    <DayCard
      date={date}
      isToday={date === today}
      isSelected={date === selectedDate}
      onPress={() => onSelect(date)}
    />
  );

  return (
    <Stack gap="sm">
      <Row gap="sm">
        <Text role="heading" aria-level={2} variant="subheading" style={styles.title}>
          {t('booking.day')}
        </Text>
        <IconButton
          icon="chevron-left"
          variant="tinted"
          style={styles.arrow}
          label={t('booking.earlierDays')}
          onPress={() => scrollBy(-SCROLL_DISTANCE)}
        />
        <IconButton
          icon="chevron-right"
          variant="tinted"
          style={styles.arrow}
          label={t('booking.laterDays')}
          onPress={() => scrollBy(SCROLL_DISTANCE)}
        />
      </Row>
      <View role="radiogroup" aria-label={t('booking.day')}>
        <FlashList
          ref={listRef}
          horizontal
          data={days}
          keyExtractor={getDayKey}
          renderItem={renderDay}
          maintainVisibleContentPosition={{ disabled: true }}
          showsHorizontalScrollIndicator={false}
        />
      </View>
    </Stack>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1 },
  arrow: { borderWidth: 1, borderColor: COLORS.tintBorder },
  day: {
    alignItems: 'center',
    minWidth: DAY_WIDTH,
    marginRight: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.card,
  },
  selectedDay: { borderColor: COLORS.action, backgroundColor: COLORS.action },
});

export default DayStrip;
