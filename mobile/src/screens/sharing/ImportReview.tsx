import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import Star from 'lucide-react-native/icons/star';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow } from '../../components/ListRow/ListRow';
import { getRowPosition } from '../../components/ListRow/rowPosition';
import { Screen } from '../../components/Screen/Screen';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { Switch } from '../../components/Switch/Switch';
import { Text } from '../../components/Text/Text';
import { VirtualList } from '../../components/VirtualList/VirtualList';
import type { ClashResolution } from '../../domain/exportFile/importPlan';
import type { ImportPreview } from '../../domain/exportFile/importPreview';
import type { ImportContent } from '../../domain/exportFile/read';
import { formatCount } from '../../domain/format';
import { useAppStores } from '../../hooks/useAppStores';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useToast } from '../../hooks/useToast';
import type { Undo } from '../../store/actions';
import { yieldToUi } from '../../store/runInSlices';
import { spacing } from '../../theme/tokens';
import { getDistinguishingDirections } from '../routes/routeItems';
import { ImportProgress } from './ImportProgress';
import { ImportRouteRow } from './ImportRouteRow';
import { ImportSummary } from './ImportSummary';
import { describeClash, describeImportResult, describeNewFavorites } from './importText';
import { ImportWarnings } from './ImportWarnings';
import { useImportPreview } from './useImportPreview';

export interface ImportReviewProps {
  header: ReactElement;
  content: ImportContent;
  /** The entry of Recently deleted that `content` was read from. */
  deletedRouteId?: string;
}

/** Shows what a valid file would do, and imports it. */
export function ImportReview({ header, content, deletedRouteId }: ImportReviewProps): ReactElement {
  const navigation = useNavigation();
  const { actions } = useAppStores();
  const runSaveAction = useSaveAction();
  const toast = useToast();
  const contentStyle = useListContentStyle({ hasFooter: true });
  const [includesHolidays, setIncludesHolidays] = useState(true);
  const [pendingResolution, setPendingResolution] = useState<ClashResolution | null>(null);
  const preview = useImportPreview(content, pendingResolution !== null);
  const directions = useMemo(
    () => getDistinguishingDirections(content.routes, content.stops),
    [content],
  );

  if (!preview) {
    return (
      <Screen header={header}>
        <ImportProgress progress={1} />
      </Screen>
    );
  }

  const isRestore = deletedRouteId !== undefined;
  const holidayCount = includesHolidays ? preview.newHolidays.length : 0;
  const favoritesText = describeNewFavorites(preview);

  const showResult = (clashResolution: ClashResolution, undo: Undo): void => {
    const undoImport = (): Promise<boolean> =>
      runSaveAction(undo, () => toast.show({ message: 'Your routes are back as they were' }));
    const hasReplaced = clashResolution === 'replace' && preview.hasChanges;
    toast.show({
      message: isRestore
        ? 'Route restored'
        : describeImportResult(preview, clashResolution, holidayCount),
      action: hasReplaced ? { label: 'Undo', onPress: undoImport } : undefined,
    });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const importRoutes = async (clashResolution: ClashResolution): Promise<void> => {
    setPendingResolution(clashResolution);
    // The commit is synchronous, so the spinner must be drawn first.
    await yieldToUi();
    const isSaved = await runSaveAction(
      () => actions.importContent(content, { clashResolution, includesHolidays }, deletedRouteId),
      undo => showResult(clashResolution, undo),
    );
    if (!isSaved) {
      setPendingResolution(null);
    }
  };

  const listHeader = (
    <>
      <View style={styles.listHeader}>
        {preview.routes.length > 0 && (
          <ImportSummary content={content} tripCount={preview.tripCount} />
        )}
        <ImportWarnings preview={preview} isRestore={isRestore} />
        {preview.routes.length === 0 && preview.newHolidays.length === 0 && (
          <Banner
            title="Nothing new in this file"
            message="You already have all of its holidays."
          />
        )}
        {favoritesText && <Banner icon={Star} title={favoritesText} />}
        {preview.newHolidays.length > 0 && (
          <ListRow
            title={`Add ${formatCount(preview.newHolidays.length, 'holiday')}`}
            subtitle="for all your routes"
            leading={<IconTile icon={CalendarDays} />}
            action={
              <Switch
                aria-label="Add holidays"
                value={includesHolidays}
                onChange={setIncludesHolidays}
              />
            }
          />
        )}
      </View>
      {preview.routes.length > 0 && (
        <SectionLabel placement="list">{isRestore ? 'To restore' : 'In this file'}</SectionLabel>
      )}
    </>
  );

  return (
    <Screen
      header={header}
      layout="fixed"
      footer={
        <ImportButtons
          preview={preview}
          isEmpty={preview.routes.length === 0 && holidayCount === 0}
          pendingResolution={pendingResolution}
          onImport={importRoutes}
        />
      }
    >
      <VirtualList
        // The rows are not pressable, so a keyboard scrolls the list itself.
        tabIndex={0}
        data={preview.routes}
        keyExtractor={item => item.route.id}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={listHeader}
        renderItem={({ item, index }) => (
          <ImportRouteRow
            preview={item}
            stops={preview.stops}
            direction={directions.get(item.route.id)}
            position={getRowPosition(index, preview.routes.length)}
          />
        )}
      />
    </Screen>
  );
}

interface ImportButtonsProps {
  preview: ImportPreview;
  isEmpty: boolean;
  pendingResolution: ClashResolution | null;
  onImport(clashResolution: ClashResolution): void;
}

function ImportButtons({
  preview,
  isEmpty,
  pendingResolution,
  onImport,
}: ImportButtonsProps): ReactElement {
  const isPending = pendingResolution !== null;
  if (!preview.hasClash) {
    const routeCount = preview.routes.length;
    return (
      <Button
        label={routeCount > 0 ? `Import ${formatCount(routeCount, 'route')}` : 'Import holidays'}
        icon={Download}
        isDisabled={isEmpty}
        isLoading={isPending}
        // If a clash has arisen since the preview, this overwrites nothing.
        onPress={() => onImport('keepBoth')}
      />
    );
  }
  return (
    <>
      <Text color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
        {describeClash(preview)}
      </Text>
      <ButtonRow>
        <Button
          label="Keep both"
          variant="outline"
          isDisabled={isPending}
          isLoading={pendingResolution === 'keepBoth'}
          onPress={() => onImport('keepBoth')}
        />
        <Button
          label="Replace"
          isDisabled={isPending}
          isLoading={pendingResolution === 'replace'}
          onPress={() => onImport('replace')}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md },
});
