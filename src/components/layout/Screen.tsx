import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { OfflineNotice } from '../OfflineNotice';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

/** A scrolling page that spaces its children by the card gap and shows the offline notice. */
export function Screen({ children, ...frameProps }: PropsWithChildren<ScreenFrameProps>) {
  return (
    <ScreenFrame
      {...frameProps}
      renderContent={(scrollProps) => (
        <ScrollView {...scrollProps}>
          <View className="grow gap-3">
            <OfflineNotice />
            {children}
          </View>
        </ScrollView>
      )}
    />
  );
}
