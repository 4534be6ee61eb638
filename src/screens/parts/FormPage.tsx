import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Label, RoundButton, Screen } from '../../components';
import { colors } from '../../theme';

type Props = { title: string; footer?: ReactNode; children: ReactNode };

/** A screen with a way back, whose footer stays above the keyboard. */
export default function FormPage({ title, footer, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    // Drawn edge to edge, Android no longer resizes the window either.
    <KeyboardAvoidingView behavior="padding" style={styles.filling}>
      <Screen
        footer={footer}
        header={
          <>
            <RoundButton
              icon="chevron-left"
              label={t('back')}
              onPress={navigation.goBack}
            />
            <Label
              role="heading"
              bold
              size={26}
              color={colors.title}
              style={styles.filling}
            >
              {title}
            </Label>
          </>
        }
      >
        {children}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 } });
