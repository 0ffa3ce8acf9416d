import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { CODE_LENGTH, extractDigits } from '../../../functions/domain/accounts/codes';
import { COLORS, RADII } from '../../theme';
import { Row, Text } from '../ui';

/** One invisible input over six drawn boxes, so paste and autofill work as in any field. */
const CodeField = ({ value, onChangeText }) => {
  const { t } = useTranslation();
  return (
    <View>
      <Row aria-hidden gap="xs">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, index === value.length && styles.activeBox]}>
            <Text variant="title" maxFontSizeMultiplier={1.5}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('code.label')}
        value={value}
        onChangeText={text => onChangeText(extractDigits(text).slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.sunken,
  },
  activeBox: { borderWidth: 2, borderColor: COLORS.action, backgroundColor: COLORS.card },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});

export default CodeField;
