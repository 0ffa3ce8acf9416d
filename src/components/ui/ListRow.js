import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../theme';
import Icon from './Icon';
import IconWell from './IconWell';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/** A row of a ListGroup. With `onPress` it is a button and ends in a chevron. */
const ListRow = ({ icon, tone, leading, title, subtitle, trailing, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {icon ? <IconWell icon={icon} tone={tone} /> : leading}
      <Stack gap="none" isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="small" isMuted>
            {subtitle}
          </Text>
        )}
      </Stack>
      {trailing}
      {props.onPress && <Icon name="chevron-right" color={COLORS.textSecondary} />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});

export default ListRow;
