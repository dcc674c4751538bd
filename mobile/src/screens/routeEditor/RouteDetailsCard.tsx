import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { FieldRow } from '../../components/FieldRow/FieldRow';
import { TextField } from '../../components/TextField/TextField';
import { findDetailErrors, type RouteDetails } from '../../domain/routeDraft';
import { spacing } from '../../theme/tokens';
import { ColorPicker } from './ColorPicker';

/** Stacks the two fields on a narrow phone, where each would show only part of a name. */
const MIN_FIELD_WIDTH = 140;
/** Stacks them on a tablet too, for a text longer than `MAX_SHORT_TEXT_LENGTH`. */
const MIN_LONG_FIELD_WIDTH = 320;
const MAX_SHORT_TEXT_LENGTH = 16;

export interface RouteDetailsCardProps {
  details: RouteDetails;
  /** False while nothing was edited, so that a new route does not open with an error. */
  showsErrors: boolean;
  onChange(changes: Partial<RouteDetails>): void;
}

export function RouteDetailsCard({
  details,
  showsErrors,
  onChange,
}: RouteDetailsCardProps): ReactElement {
  const [hasInitialDescription] = useState(details.description !== '');
  const [isDescriptionShown, setIsDescriptionShown] = useState(hasInitialDescription);
  // Read once, so that a field does not move while the user types in it.
  const [hasLongText] = useState(
    Math.max(details.name.length, details.direction.length) > MAX_SHORT_TEXT_LENGTH,
  );
  const errors = showsErrors ? findDetailErrors(details) : undefined;
  return (
    <Card>
      <FieldRow minFieldWidth={hasLongText ? MIN_LONG_FIELD_WIDTH : MIN_FIELD_WIDTH}>
        <TextField
          label="Name"
          aria-label="Route name"
          placeholder="Required"
          value={details.name}
          error={errors?.name}
          autoCapitalize="words"
          enterKeyHint="done"
          onChangeText={name => onChange({ name })}
        />
        <TextField
          label="Direction"
          placeholder="Optional"
          value={details.direction}
          error={errors?.direction}
          autoCapitalize="none"
          enterKeyHint="done"
          onChangeText={direction => onChange({ direction })}
        />
      </FieldRow>
      <ColorPicker color={details.color} onChange={color => onChange({ color })} />
      {isDescriptionShown ? (
        <TextField
          label="Description"
          placeholder="Who it is for, fares, who to contact"
          value={details.description}
          error={errors?.description}
          multiline
          autoFocus={!hasInitialDescription}
          onChangeText={description => onChange({ description })}
        />
      ) : (
        <Button
          label="Add description"
          icon={Plus}
          variant="plain"
          size="medium"
          onPress={() => setIsDescriptionShown(true)}
          style={styles.descriptionButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  descriptionButton: { alignSelf: 'flex-start', marginVertical: -spacing.md, paddingHorizontal: 0 },
});
