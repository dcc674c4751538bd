import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FieldError } from '../../components/FieldError/FieldError';
import { Icon } from '../../components/Icon/Icon';
import { ListRow } from '../../components/ListRow/ListRow';
import type { RowPosition } from '../../components/ListRow/rowPosition';
import { Stepper } from '../../components/Stepper/Stepper';
import { Text } from '../../components/Text/Text';
import { MAX_SERVICE_MINUTES } from '../../domain/limits';
import { useWindowLayout } from '../../hooks/useWindowLayout';

/** The width of a `Stepper`, so that a status is centred over the steppers' numbers. */
const STATUS_WIDTH = 136;

interface OffsetRowProps {
  stopName: string;
  /** `null` for a skipped stop. */
  offset: number | null;
  /** Whether trips start here, which fixes `offset` at 0. */
  isStart: boolean;
  position: RowPosition;
  error?: string;
  onChange(offset: number): void;
  onToggleSkipped(): void;
}

export function OffsetRow({
  stopName,
  offset,
  isStart,
  position,
  error,
  onChange,
  onToggleSkipped,
}: OffsetRowProps): ReactElement {
  const { isLargeText } = useWindowLayout();
  const isSkipped = offset === null;
  return (
    <ListRow
      role="checkbox"
      aria-label={`Stop at ${stopName}`}
      aria-checked={!isSkipped}
      title={stopName}
      titleColor={isSkipped ? 'textMuted' : 'text'}
      position={position}
      leading={
        <Icon
          icon={isSkipped ? CircleDashed : CircleCheck}
          color={isSkipped ? 'textMuted' : 'accentText'}
        />
      }
      control={
        isSkipped || isStart ? (
          <Text
            variant="time"
            color="textMuted"
            align={isLargeText ? 'left' : 'center'}
            style={styles.status}
          >
            {isSkipped ? 'skipped' : 'start'}
          </Text>
        ) : (
          <Stepper
            aria-label={`Minutes to ${stopName}`}
            prefix={offset < 0 ? '' : '+'}
            value={offset}
            max={MAX_SERVICE_MINUTES}
            onChange={onChange}
          />
        )
      }
      onPress={onToggleSkipped}
    >
      {error && <FieldError message={error} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { minWidth: STATUS_WIDTH },
});
