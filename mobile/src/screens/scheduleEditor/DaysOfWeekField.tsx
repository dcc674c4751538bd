import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from '../../components/Pressable/Pressable';
import { Text } from '../../components/Text/Text';
import {
  ALLOWED_DAYS_OF_WEEK,
  getDayName,
  getShortDayName,
  toggleDayOfWeek,
  type DaysOfWeek,
} from '../../domain/daysOfWeek';
import type { DayType } from '../../domain/model';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface DaysOfWeekFieldProps {
  dayType: DayType;
  value: DaysOfWeek;
  onChange(value: DaysOfWeek): void;
}

export function DaysOfWeekField({ dayType, value, onChange }: DaysOfWeekFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="group" aria-label="Runs on" style={styles.field}>
      <Text aria-hidden variant="meta" color="textSecondary">
        {dayType === 'holiday' ? 'runs on holidays that fall on' : 'runs on'}
      </Text>
      <View style={styles.days}>
        {ALLOWED_DAYS_OF_WEEK[dayType].map(day => {
          const isSelected = value?.includes(day) ?? true;
          const surfaceStyle = isSelected
            ? { backgroundColor: colors.accentSurface, borderColor: colors.accentSurface }
            : { borderColor: colors.border };
          return (
            <Pressable
              key={day}
              role="checkbox"
              aria-label={getDayName(day)}
              aria-checked={isSelected}
              onPress={() => onChange(toggleDayOfWeek(value, day, dayType))}
              style={styles.target}
            >
              <View style={[styles.day, surfaceStyle]}>
                <Text
                  variant="captionStrong"
                  color={isSelected ? 'accentText' : 'textMuted'}
                  style={!isSelected && styles.excluded}
                >
                  {getShortDayName(day)}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2 },
  days: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  target: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: 2,
  },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  excluded: { textDecorationLine: 'line-through' },
});
