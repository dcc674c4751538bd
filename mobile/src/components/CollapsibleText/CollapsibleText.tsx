import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from '../Pressable/Pressable';
import { Text } from '../Text/Text';
import { sizes } from '../../theme/tokens';

const COLLAPSED_LINE_COUNT = 2;
/** A longer text starts collapsed, so that the times under it stay in view. */
const MAX_UNCOLLAPSED_LENGTH = 120;

export interface CollapsibleTextProps {
  text: string;
}

/** A description or a note. A long one shows its first lines until it is pressed. */
export function CollapsibleText({ text }: CollapsibleTextProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length <= MAX_UNCOLLAPSED_LENGTH) {
    return <Text color="textSecondary">{text}</Text>;
  }
  const actionLabel = isExpanded ? 'Show less' : 'Show more';
  return (
    <Pressable
      aria-label={`${text}, ${actionLabel}`}
      aria-expanded={isExpanded}
      feedback="fade"
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.target}
    >
      <Text color="textSecondary" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {text}
      </Text>
      <Text variant="label" color="accentText">
        {actionLabel}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, gap: 2 },
});
