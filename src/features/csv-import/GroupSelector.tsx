import { StyleSheet } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { Tile } from '@/components/Tile';
import { TileRow } from '@/components/TileRow';
import { formatCount } from '@/domain/formatting';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import type { ImportPreview, PreviewGroup } from './importPreview';

interface GroupSelectorProps {
  groups: ImportPreview['groups'];
  selectedGroup: PreviewGroup;
  onSelect: (group: PreviewGroup) => void;
}

const TILES = [
  { group: 'new', label: 'New' },
  { group: 'present', label: 'Already here' },
  { group: 'skipped', label: 'Skipped' },
] as const;

const GROUP_DESCRIPTIONS: Record<PreviewGroup, string> = {
  new: 'These rows will be added.',
  flagged: 'These rows will be added, with the changes shown.',
  present: 'These rows won’t be added again. What you have stays as it is.',
  skipped: 'These rows will be left out. Correct them in the file and import it again.',
};

/** The row counts of a preview, which choose the rows that are listed below them. */
export function GroupSelector({ groups, selectedGroup, onSelect }: GroupSelectorProps) {
  const { formatNumber } = useFormatters();
  const isFlaggedSelected = selectedGroup === 'flagged';
  const selectedTileGroup = isFlaggedSelected ? 'new' : selectedGroup;

  return (
    <>
      <TileRow>
        {TILES.map(({ group, label }) => (
          <Tile
            key={group}
            label={label}
            accessibilityLabel={`${formatNumber(groups[group].length)} ${label}`}
            isSelected={group === selectedTileGroup}
            onPress={() => onSelect(group)}
          >
            <AmountText variant="title">{formatNumber(groups[group].length)}</AmountText>
          </Tile>
        ))}
      </TileRow>
      {selectedTileGroup === 'new' && groups.flagged.length > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(groups.flagged.length, 'new row has a warning', 'new rows have warnings')}.`}
          action={{
            label: isFlaggedSelected ? 'Show all' : 'Review',
            onPress: () => onSelect(isFlaggedSelected ? 'new' : 'flagged'),
          }}
        />
      )}
      <AppText variant="small" color="secondaryText" style={styles.description}>
        {groups[selectedGroup].length > 0 ? GROUP_DESCRIPTIONS[selectedGroup] : 'There are no rows here.'}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  description: { paddingBottom: spacing.sm },
});
