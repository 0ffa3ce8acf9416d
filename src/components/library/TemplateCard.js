import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../theme';
import ExercisePicture from '../exercise/ExercisePicture';
import { Card, Icon, Row, Stack, Text } from '../ui';

const PREVIEW_INDEXES = [0, 1, 2, 3];

const TemplateCard = ({ template, onPress }) => {
  const { t } = useTranslation();
  const { title, items, isOwn } = template;
  const countText = t('library.count', { count: items.length });

  return (
    <Card gap="sm" onPress={onPress} style={styles.card}>
      <Row>
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="small" isMuted>
            {isOwn ? `${t('templates.own')} · ${countText}` : countText}
          </Text>
        </Stack>
        <Icon name="chevron-right" color={COLORS.textSecondary} />
      </Row>
      <Row aria-hidden gap="sm">
        {PREVIEW_INDEXES.map(index => (
          <View key={index} style={styles.preview}>
            {items[index] && <ExercisePicture exercise={items[index].exercise} />}
          </View>
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  preview: { flex: 1 },
});

export default TemplateCard;
