import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { OfflineNotice } from '../OfflineNotice';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface Props<Item> extends ScreenFrameProps {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Items set their own spacing. */
  renderItem: (item: Item, index: number) => ReactElement | null;
  listHeader?: ReactNode;
  listFooter?: ReactElement | null;
  emptyState?: ReactElement | null;
  onEndReached?: () => void;
}

/** The virtualised counterpart of `Screen`. */
export function ListScreen<Item>({
  items,
  getKey,
  renderItem,
  listHeader,
  listFooter,
  emptyState,
  onEndReached,
  ...frameProps
}: Props<Item>) {
  return (
    <ScreenFrame
      {...frameProps}
      renderContent={(scrollProps) => (
        <FlatList
          {...scrollProps}
          data={items}
          keyExtractor={getKey}
          renderItem={({ item, index }) => renderItem(item, index)}
          initialNumToRender={16}
          // On Android, clipping a row behind the keyboard would close the sheet that it opened.
          removeClippedSubviews={false}
          onEndReached={onEndReached}
          ListHeaderComponent={
            <View className="gap-3">
              <OfflineNotice />
              {listHeader}
              {/* Adds a gap above the first item only when the header has content. */}
              <View />
            </View>
          }
          ListEmptyComponent={emptyState}
          ListFooterComponent={listFooter}
        />
      )}
    />
  );
}
