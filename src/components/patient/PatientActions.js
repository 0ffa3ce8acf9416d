import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { RADII, SPACING, TONES } from '../../theme';
import { Icon, Row, Text, Touchable } from '../ui';

const MIN_TILE_WIDTH = 72;

const PatientActions = ({ patientId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const therapistId = useCurrentUser().id;
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const actions = [
    { key: 'editPlan', icon: 'playlist-edit', route: 'PlanEditor' },
    { key: 'message', icon: 'message-text-outline', route: 'Thread', params: { therapistId } },
    { key: 'recordOutcome', icon: 'clipboard-plus-outline', route: 'RecordOutcome' },
  ];
  return (
    <Row gap="sm" align="stretch" canWrap>
      {actions.map(({ key, icon, route, params }) => {
        const label = t(`patientDetail.actions.${key}`);
        return (
          <Touchable
            key={key}
            aria-label={label}
            onPress={() => navigation.navigate(route, { patientId, ...params })}
            style={[styles.tile, { flexBasis }]}
          >
            <Icon name={icon} color={TONES.tint.color} />
            <Text variant="label" align="center" color={TONES.tint.color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: TONES.tint.borderColor,
    backgroundColor: TONES.tint.backgroundColor,
  },
});

export default PatientActions;
