import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { Button, type ButtonProps } from '../Button/Button';
import { Overlay } from '../Overlay/Overlay';
import { Text } from '../Text/Text';
import { Title } from '../Title/Title';
import type { DialogText } from './DialogContext';

export interface DialogProps extends DialogText {
  buttons: readonly Pick<ButtonProps, 'label' | 'variant' | 'onPress'>[];
  onDismiss(): void;
}

/** The view behind `useDialog`. */
export function Dialog({ title, message, buttons, onDismiss }: DialogProps): ReactElement {
  useAnnouncement(title);
  return (
    <Overlay placement="center" onRequestClose={onDismiss}>
      <ScrollView
        role="alertdialog"
        aria-label={title}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <Title variant="sheetTitle">{title}</Title>
        {message ? <Text color="textSecondary">{message}</Text> : null}
        <View style={styles.buttons}>
          {buttons.map(button => (
            <Button key={button.label} {...button} />
          ))}
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.xl },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
});
