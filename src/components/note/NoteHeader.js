import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNoteHeader, formatVisitSummary } from '../../../functions/domain/format/note';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { COLORS, SIZES } from '../../theme';
import { Card, Icon, IconWell, Row, Stack, Text, Touchable } from '../ui';

const NoteHeader = ({ header, isInitiallyExpanded }) => {
  const { t } = useTranslation();
  const timeFormat = useTimeFormat();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <Card>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row style={styles.toggle}>
          <IconWell icon="clipboard-text-outline" />
          <Stack gap="none" isFlexible>
            <Text variant="bodyStrong">{t('note.header.title')}</Text>
            <Text variant="small" isMuted>
              {formatVisitSummary(header, timeFormat)}
            </Text>
          </Stack>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={COLORS.textSecondary} />
        </Row>
      </Touchable>
      {isExpanded &&
        formatNoteHeader(header, timeFormat).map(({ label, value }) => (
          <Stack key={label} gap="none">
            <Text variant="label" isMuted>
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </Stack>
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  toggle: { minHeight: SIZES.touchTarget },
});

export default NoteHeader;
