import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES } from '../../theme';
import { EmptyState } from '../ui';

const CrashFallback = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('common.retry')}
        onAction={() => resetErrorBoundary()}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: SIZES.gutter, backgroundColor: COLORS.page },
});

export default CrashFallback;
