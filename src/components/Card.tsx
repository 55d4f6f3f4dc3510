import {Children, Fragment, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {Divider} from 'react-native-paper';

export function Card({className = 'gap-2.5 p-4', ...rest}: ViewProps) {
  return (
    <View
      className={`overflow-hidden rounded-card bg-card ${className}`}
      {...rest}
    />
  );
}

export function RowDivider() {
  return (
    <View className="px-3.5">
      <Divider bold />
    </View>
  );
}

/** A few rows with a line between each. A list that can grow uses CardList. */
export function RowGroup({children}: {children: ReactNode}) {
  return (
    <Card className="">
      {Children.map(Children.toArray(children), (row, i) => (
        <Fragment>
          {i > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
