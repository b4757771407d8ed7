import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { colors, spacing } from '../constants';
import { clearResources } from '../stores/resourceCache';
import EmptyState from './EmptyState';

function RecoveryScreen({ onRestart }) {
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar barStyle="dark-content" />
      <EmptyState
        icon="power-plug-off-outline"
        tone="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.restart'), onPress: onRestart }}
      />
    </ScrollView>
  );
}

/** Replaces its children with a recovery screen after a render error. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  restartApp = () => {
    // Cached data may have caused the error. The session and the queue stay.
    clearResources();
    this.setState({ hasError: false });
  };

  render() {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={this.restartApp} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
