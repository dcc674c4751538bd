import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { IconTile } from '../../components/IconTile/IconTile';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { Text } from '../../components/Text/Text';
import { spacing } from '../../theme/tokens';
import { PRIVACY_TOPICS } from './privacyTopics';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen
      header={<ScreenHeader title="Privacy" subtitle="what leaves this device" leading="back" />}
    >
      {PRIVACY_TOPICS.map(({ icon, title, paragraphs }) => (
        <Card key={title}>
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
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
