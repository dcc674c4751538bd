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

/** The view behind `useDialog`. Long text scrolls, and the buttons stay in view. */
export function Dialog({ title, message, buttons, onDismiss }: DialogProps): ReactElement {
  useAnnouncement(title);
  return (
    <Overlay placement="center" onRequestClose={onDismiss}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView
          // Lets a keyboard scroll the text.
          tabIndex={0}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.texts}
        >
          <Title variant="sheetTitle">{title}</Title>
          {message ? <Text color="textSecondary">{message}</Text> : null}
        </ScrollView>
        <View style={styles.buttons}>
          {buttons.map(button => (
            <Button key={button.label} {...button} />
          ))}
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1 },
  texts: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.sm },
  buttons: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.md },
});
