import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';
import EmptyState from './EmptyState';

function RecoveryScreen({ onRecover }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{
          label: t('common.crashAction'),
          icon: RefreshCw,
          onPress: onRecover,
        }}
      />
    </View>
  );
}

/** Reports a render error to `onError` and offers to mount `children` again. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (this.state.hasError) {
      return (
        <RecoveryScreen onRecover={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    paddingBottom: 96,
    backgroundColor: colors.background,
  },
}));
