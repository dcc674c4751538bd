import { useState, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow/ListRow';
import { getRowPosition } from '../../components/ListRow/rowPosition';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { Sheet } from '../../components/Sheet/Sheet';
import { Text } from '../../components/Text/Text';
import { VirtualList } from '../../components/VirtualList/VirtualList';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { LICENCE_GROUPS, type Licence } from './licences';

/** A string is a group's title. */
const ITEMS = LICENCE_GROUPS.flatMap(({ title, licences }) => [
  title,
  ...licences.map((licence, index) => ({
    ...licence,
    position: getRowPosition(index, licences.length),
  })),
]);

export function LicencesScreen(): ReactElement {
  const contentStyle = useListContentStyle();
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);
  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader title="Licences" subtitle="what Timepoint is built on" leading="back" />
      }
    >
      <VirtualList
        data={ITEMS}
        contentContainerStyle={contentStyle}
        getItemType={item => typeof item}
        keyExtractor={item => (typeof item === 'string' ? item : item.name)}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionLabel placement="list">{item}</SectionLabel>
          ) : (
            <ListRow
              title={item.name}
              subtitle={item.licence}
              position={item.position}
              hasChevron
              onPress={() => setOpenLicence(item)}
            />
          )
        }
      />
      {openLicence && (
        <Sheet
          title={openLicence.name}
          subtitle={openLicence.licence}
          onClose={() => setOpenLicence(null)}
        >
          {openLicence.paragraphs.map((paragraph, index) => (
            <Text key={index} selectable color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
