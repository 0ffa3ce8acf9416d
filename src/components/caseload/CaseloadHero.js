import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../theme';
import { Card, Icon, IconWell, Row, Stack, Text, Touchable } from '../ui';

const CaseloadHero = ({ caseload, onShowAlerts }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chips = [
    {
      key: 'alerts',
      icon: 'bell-alert-outline',
      color: COLORS.danger,
      count: caseload.patients.flatMap(patient => patient.alertKinds).length,
      onPress: onShowAlerts,
    },
    {
      key: 'unsignedNotes',
      icon: 'file-sign',
      color: COLORS.attention,
      count: caseload.unsignedNoteCount,
      onPress: () => navigation.navigate('UnsignedNotes'),
    },
    {
      key: 'unread',
      icon: 'message-text-outline',
      color: COLORS.action,
      count: caseload.unreadCount,
      onPress: () => navigation.navigate('Messages'),
    },
  ].filter(chip => chip.count > 0);

  if (chips.length === 0) {
    return (
      <Card tone="tint" style={styles.hero}>
        <Row>
          <IconWell icon="check-circle-outline" size={48} />
          <Stack gap="none" isFlexible>
            <Text variant="subheading">{t('caseload.allClearTitle')}</Text>
            <Text variant="small" isMuted>
              {t('caseload.allClearMessage')}
            </Text>
          </Stack>
        </Row>
      </Card>
    );
  }

  return (
    <Card tone="tint" style={styles.hero}>
      <Text role="heading" aria-level={2} variant="subheading">
        {t('caseload.needsYou')}
      </Text>
      <Row gap="sm" align="stretch" canWrap>
        {chips.map(({ key, icon, color, count, onPress }) => {
          const label = t(`caseload.counts.${key}`, { count });
          return (
            <Touchable
              key={key}
              aria-label={`${count} ${label}`}
              onPress={onPress}
              style={[styles.chip, chips.length === 1 && styles.singleChip]}
            >
              <Row gap="xs">
                <Icon name={icon} size={20} color={color} />
                <Text variant="heading" color={color}>
                  {count}
                </Text>
              </Row>
              <Text variant="label">{label}</Text>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  hero: { borderRadius: RADII.hero },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    padding: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: COLORS.card,
  },
  singleChip: { flexDirection: 'row', gap: SPACING.sm },
});

export default CaseloadHero;
