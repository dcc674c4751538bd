import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon/Icon';
import { IconButton } from '../IconButton/IconButton';
import { TextInput, type TextInputProps } from '../TextInput/TextInput';

export interface SearchFieldProps extends Omit<TextInputProps, 'style' | 'aria-label' | 'variant'> {
  /** Also the accessible label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  isLoading?: boolean;
  /** `floating` sits on the background or a map; `inset` sits on a card or a sheet. */
  variant?: 'floating' | 'inset';
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  isLoading = false,
  variant = 'floating',
  style,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { colors, shadows } = useTheme();
  const { isLargeText } = useWindowLayout();
  const surfaceStyle =
    variant === 'floating'
      ? { backgroundColor: colors.surface, boxShadow: shadows.floating }
      : { backgroundColor: colors.surfaceMuted };
  return (
    <View style={[styles.field, surfaceStyle, style]}>
      {isLoading ? (
        <ActivityIndicator aria-label="Searching" color={colors.accent} />
      ) : (
        !isLargeText && <Icon icon={Search} color="textSecondary" />
      )}
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          aria-label="Clear search"
          variant="plain"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.control, paddingHorizontal: spacing.md },
});
