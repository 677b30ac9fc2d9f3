import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StateMessage } from '@/components/common';
import { colors } from '@/constants';
import { i18n } from '@/locales/i18n';

type BoundaryProps = PropsWithChildren<{ onReset: () => void }>;
type BoundaryState = { hasError: boolean };

/** Replaces a tree that threw while rendering with a message, and mounts it again on request. */
export class RenderErrorBoundary extends Component<BoundaryProps, BoundaryState> {
  state: BoundaryState = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  resetError(): void {
    this.props.onReset();
    this.setState({ hasError: false });
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <View style={styles.screen}>
        <StateMessage
          kind="error"
          title={i18n.t('components.renderErrorTitle')}
          description={i18n.t('components.renderErrorDescription')}
          action={{
            label: i18n.t('components.restart'),
            onPress: () => this.resetError(),
          }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});
