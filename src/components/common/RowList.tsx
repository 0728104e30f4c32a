import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

/** A row of a list with mixed content. Rows of one `type` share recycled views. */
export interface Row {
  key: string;
  type: string;
  element: ReactElement;
  /** The gap below the row. Slices of one card have none. */
  gap?: number;
}

/** For a row that occurs once in its list. */
export function createSingleRow(key: string, element: ReactElement, gap: number = spacing.lg): Row {
  return { key, type: key, element, gap };
}

type RowListProps = Pick<FlashListProps<Row>, 'onEndReached' | 'stickyHeaderIndices'> & {
  rows: Row[];
  bottomPadding?: number;
};

function renderRow({ item }: ListRenderItemInfo<Row>) {
  return <View style={[styles.row, { paddingBottom: item.gap }]}>{item.element}</View>;
}

const getRowKey = (row: Row) => row.key;
const getRowType = (row: Row) => row.type;
// The default would scroll a row that is added at the top out of view.
const POSITION_MAINTENANCE = { disabled: true };

export function RowList({ rows, bottomPadding = spacing.xl, ...listProps }: RowListProps) {
  return (
    <FlashList
      {...listProps}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      maintainVisibleContentPosition={POSITION_MAINTENANCE}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: bottomPadding }}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.gutter } });
