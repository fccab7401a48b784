import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { OfflineNotice } from '../OfflineNotice';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useIsScrollEnabled } from './scrollLock';

/** A scrolling page that spaces its children by the card gap and shows the offline notice. */
export function Screen({ children, ...frameProps }: PropsWithChildren<ScreenFrameProps>) {
  const isScrollEnabled = useIsScrollEnabled();
  return (
    <ScreenFrame
      {...frameProps}
      renderContent={(scrollProps) => (
        <ScrollView {...scrollProps} scrollEnabled={isScrollEnabled}>
          <View className="grow gap-3">
            <OfflineNotice />
            {children}
          </View>
        </ScrollView>
      )}
    />
  );
}
