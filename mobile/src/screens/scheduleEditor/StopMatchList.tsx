import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { Icon } from '../../components/Icon/Icon';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { ListRow } from '../../components/ListRow/ListRow';
import { OptionSheet, type SheetOption } from '../../components/OptionSheet/OptionSheet';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { formatCount, joinDetails } from '../../domain/format';
import { getStopNameKey, type StopMatch } from '../../domain/timetableCsv/matchStops';

/** A longer list starts with at most this many names, and only those without a stop. */
const MAX_COLLAPSED_NAME_COUNT = 6;

interface StopMatchListProps {
  names: readonly string[];
  matches: readonly StopMatch[];
  routeStopNames: readonly string[];
  onChoose(nameIndex: number, choice: number | 'ignored'): void;
}

/** Shows the stop that each pasted name matched, and lets the user assign or leave out a name. */
export function StopMatchList({
  names,
  matches,
  routeStopNames,
  onChoose,
}: StopMatchListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const allIndexes = names.map((_, index) => index);
  const matchCount = matches.filter(match => typeof match === 'number').length;
  const isCollapsible = names.length > MAX_COLLAPSED_NAME_COUNT;
  const shownIndexes =
    isCollapsible && !isExpanded
      ? allIndexes
          .filter(index => matches[index] === 'unmatched')
          .slice(0, MAX_COLLAPSED_NAME_COUNT)
      : allIndexes;

  function describeMatch(name: string, match: StopMatch): string {
    if (typeof match === 'number') {
      const stopName = routeStopNames[match];
      return joinDetails(`Stop ${match + 1}`, stopName !== name && stopName);
    }
    if (match === 'ignored') {
      return 'Left out';
    }
    const key = getStopNameKey(name);
    const isOnRoute = routeStopNames.some(stopName => getStopNameKey(stopName) === key);
    return isOnRoute ? 'Not in the route’s order' : 'Not on this route';
  }

  function renderRow(index: number): ReactElement {
    const name = names[index] || 'No name';
    const match = matches[index] ?? 'unmatched';
    const isIgnored = match === 'ignored';
    return (
      <ListRow
        key={index}
        title={name}
        titleColor={isIgnored ? 'textMuted' : 'text'}
        subtitle={describeMatch(name, match)}
        leading={
          typeof match === 'number' ? (
            <Icon icon={CircleCheck} color="accentText" />
          ) : (
            <Icon
              icon={isIgnored ? CircleDashed : CircleAlert}
              color={isIgnored ? 'textMuted' : 'warning'}
            />
          )
        }
        hasChevron
        onPress={() => setSelectedIndex(index)}
      />
    );
  }

  function listOptions(nameIndex: number): SheetOption<StopMatch>[] {
    const stopOptions = routeStopNames
      .map((stopName, value) => ({ value, label: `${value + 1}. ${stopName}`, icon: MapPin }))
      .filter(({ value }) => value === matches[nameIndex] || !matches.includes(value));
    return [{ value: 'ignored', label: 'Leave out its times', icon: CircleDashed }, ...stopOptions];
  }

  return (
    <>
      <SectionLabel>{`${matchCount} of ${formatCount(names.length, 'name')} matched`}</SectionLabel>
      {shownIndexes.length > 0 && <ListGroup>{shownIndexes.map(renderRow)}</ListGroup>}
      {isCollapsible && (
        <Button
          label={isExpanded ? 'Show fewer names' : `Show all ${formatCount(names.length, 'name')}`}
          variant="outline"
          size="medium"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {selectedIndex !== undefined && (
        <OptionSheet
          title="Which stop is this?"
          subtitle={names[selectedIndex]}
          options={listOptions(selectedIndex)}
          selectedValue={matches[selectedIndex]}
          onSelect={match => match !== 'unmatched' && onChoose(selectedIndex, match)}
          onClose={() => setSelectedIndex(undefined)}
        />
      )}
    </>
  );
}
