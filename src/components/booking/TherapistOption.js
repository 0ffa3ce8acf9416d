import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../theme';
import { Avatar, Card, Icon, Row, Stack, Text } from '../ui';

const TherapistOption = ({ therapist, discipline, isSelected, onPress }) => {
  const { t } = useTranslation();

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row>
        <Avatar name={therapist.name} />
        <Stack gap="none" isFlexible>
          {therapist.isOnCareTeam && (
            <Text variant="label" color={COLORS.action}>
              {t('booking.yourTherapist')}
            </Text>
          )}
          <Text variant="bodyStrong">{therapist.name}</Text>
          <Text variant="small" isMuted>
            {t(`booking.certification.${discipline}`)}
          </Text>
          <Text variant="small" isMuted>
            {t('booking.licensedIn', { states: therapist.licenseStates.join(', ') })}
          </Text>
        </Stack>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? COLORS.action : COLORS.inputBorder}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  selected: { borderColor: COLORS.action },
});

export default TherapistOption;
