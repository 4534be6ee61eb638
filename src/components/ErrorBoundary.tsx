import { Component, type ReactNode } from 'react';
import { Translation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fontSizes } from '../theme';
import Button from './Button';
import Label from './Label';
import Medal from './Medal';
import Screen from './Screen';

type Props = { children: ReactNode };

export default class ErrorBoundary extends Component<Props> {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) {
      return this.props.children;
    }
    return (
      <Translation>
        {t => (
          <Screen
            footer={
              <Button
                label={t('fault.restart')}
                onPress={() => this.setState({ failed: false })}
              />
            }
          >
            <View role="alert" style={styles.message}>
              <Medal />
              <Label role="heading" bold centered size={fontSizes.word}>
                {t('fault.title')}
              </Label>
              <Label centered>{t('fault.render')}</Label>
            </View>
          </Screen>
        )}
      </Translation>
    );
  }
}

const styles = StyleSheet.create({
  message: { flex: 1, justifyContent: 'center', gap: 12 },
});
