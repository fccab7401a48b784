import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

interface CardListItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a card, so that a virtualised list can draw a card row by row. */
export function CardListItem({ isFirst, isLast, children }: CardListItemProps) {
  return (
    <View
      className={`border-x border-border bg-card px-4 ${isFirst ? 'rounded-t-card border-t' : ''} ${isLast ? 'rounded-b-card border-b' : ''}`}
    >
      {!isFirst && <View className="h-px bg-border" />}
      {children}
    </View>
  );
}

/** A card with a divider between its children, which are usually `CardRow`s. */
export function CardList({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <CardListItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardListItem>
      ))}
    </View>
  );
}
