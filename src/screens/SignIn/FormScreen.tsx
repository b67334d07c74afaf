import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { Screen, ScrollContent } from '../../components/Screen';
import { BackHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useTextScale } from '../../theme';

interface FormScreenProps {
  title: string;
  message: string;
  action: ButtonProps;
}

/** A step of the email sign-in. Its main action stays above the keyboard. */
export function FormScreen({
  title,
  message,
  action,
  children,
}: PropsWithChildren<FormScreenProps>): ReactElement {
  const titleSize = useTextScale().isStacked ? 'heading' : 'title';
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen header={<BackHeader />} footer={<Button {...action} />}>
        <ScrollContent>
          <Text role="heading" size={titleSize} typeface="serif" weight="medium">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
          {children}
        </ScrollContent>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
