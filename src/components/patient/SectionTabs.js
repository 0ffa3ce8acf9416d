import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../theme';
import { Icon, Row, Text, Touchable } from '../ui';

const SECTION_ICONS = {
  overview: 'chart-box-outline',
  logs: 'format-list-checks',
  checkIns: 'clipboard-pulse-outline',
  outcomes: 'ruler',
  notes: 'file-document-outline',
};

/** Five sections do not fit in a SegmentedControl on a phone; an icon over a caption does. */
const SectionTabs = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Row
        role="tablist"
        aria-label={t('patientDetail.sectionsLabel')}
        gap="none"
        style={styles.tabs}
      >
        {Object.entries(SECTION_ICONS).map(([section, icon]) => {
          const isSelected = section === value;
          const color = isSelected ? COLORS.action : COLORS.textSecondary;
          const label = t(`patientDetail.sections.${section}`);
          return (
            <Touchable
              key={section}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => onChange(section)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Icon name={icon} size={22} color={color} />
              <Text variant="caption" color={color}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  content: { flexGrow: 1, justifyContent: 'center' },
  tabs: { flexGrow: 1, maxWidth: SIZES.contentWidth },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: 56,
    padding: SPACING.xs,
    paddingTop: SPACING.sm,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: COLORS.action },
});

export default SectionTabs;
