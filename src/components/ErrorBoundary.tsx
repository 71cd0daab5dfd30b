import * as SplashScreen from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';
import { PaletteProvider, usePalette } from '../context/PaletteContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface State {
  hasError: boolean;
}

function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const backgroundColor = usePalette().page;
  return (
    <View style={[styles.screen, { backgroundColor }]}>
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title="Something went wrong"
        help="Plimsoll couldn’t show this screen. Your saved addresses are untouched."
      >
        <Button label="Try again" variant="filled" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

export class ErrorBoundary extends Component<PropsWithChildren, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    // An error during startup would otherwise stay hidden behind the splash screen.
    SplashScreen.hide();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <PaletteProvider>
        <ErrorScreen onRetry={() => this.setState({ hasError: false })} />
      </PaletteProvider>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: SPACING.gutter },
});
