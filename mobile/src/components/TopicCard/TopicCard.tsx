import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Card } from '../Card/Card';
import type { IconComponent } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Text } from '../Text/Text';

export interface TopicCardProps {
  icon: IconComponent;
  title: string;
  paragraphs: readonly string[];
}

/** One section of a page of text. */
export function TopicCard({ icon, title, paragraphs }: TopicCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} />
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </Text>
      </View>
      {paragraphs.map(paragraph => (
        <Text key={paragraph} color="textSecondary">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
