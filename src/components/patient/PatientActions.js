import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { RADII, SPACING, TONES } from '../../theme';
import { Icon, Row, Text, Touchable } from '../ui';

const MIN_PAIR_WIDTH = 148;

/** Four tiles in a row. They wrap in pairs on a narrow screen or with large text. */
const PatientActions = ({ patientId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const therapistId = useCurrentUser().id;
  const { fontScale } = useWindowDimensions();
  const pairStyle = [styles.pair, { flexBasis: MIN_PAIR_WIDTH * fontScale }];

  const renderTile = ({ key, icon, route, params }) => {
    const label = t(`patientDetail.actions.${key}`);
    return (
      <Touchable
        aria-label={label}
        onPress={() => navigation.navigate(route, { patientId, ...params })}
        style={styles.tile}
      >
        <Icon name={icon} color={TONES.tint.color} />
        <Text variant="label" align="center" color={TONES.tint.color}>
          {label}
        </Text>
      </Touchable>
    );
  };

  return (
    <Row gap="sm" align="stretch" canWrap>
      <Row gap="sm" align="stretch" style={pairStyle}>
        {renderTile({ key: 'editPlan', icon: 'playlist-edit', route: 'PlanEditor' })}
        {renderTile({
          key: 'message',
          icon: 'message-text-outline',
          route: 'Thread',
          params: { therapistId },
        })}
      </Row>
      <Row gap="sm" align="stretch" style={pairStyle}>
        {renderTile({
          key: 'recordOutcome',
          icon: 'ruler',
          route: 'RecordOutcome',
        })}
        {renderTile({ key: 'bookVisit', icon: 'calendar-plus-outline', route: 'Booking' })}
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  pair: { flexGrow: 1, flexShrink: 1 },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: TONES.tint.borderColor,
    backgroundColor: TONES.tint.backgroundColor,
  },
});

export default PatientActions;
