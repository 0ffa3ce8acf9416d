import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { COLORS, FONTS, RADII, SIZES, SPACING, TYPOGRAPHY } from '../../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';

const SearchBox = ({ label, value, onChangeText, ...props }) => {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.box}>
      <Icon name="magnify" color={COLORS.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={COLORS.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  box: {
    paddingLeft: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: COLORS.text,
  },
});

export default SearchBox;
