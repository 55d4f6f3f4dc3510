import type {ReactElement, ReactNode} from 'react';
import {FlatList, View} from 'react-native';
import {RowDivider} from './Card';
import {useScrollProps} from './Screen';
import {SectionTitle} from './SectionTitle';

/** One virtualised row of the list. */
export interface Cell {
  key: string;
  draw(): ReactElement;
}

/** Something that stands alone in the list, such as a summary card. */
export const block = (key: string, content: ReactNode): Cell[] =>
  content ? [{key, draw: () => <View className="pb-2.5">{content}</View>}] : [];

interface Section<T> {
  key: string;
  title?: string;
  aside?: string;
  rows: readonly T[];
  draw(row: T, index: number): ReactNode;
}

/** Rows that look like one card. With no rows, the section is left out. */
export function section<T extends {id: string}>({
  key,
  title,
  aside,
  rows,
  draw,
}: Section<T>): Cell[] {
  const cells = rows.map((row, i) => ({
    key: `${key}/${row.id}`,
    draw() {
      const top = i === 0 ? 'rounded-t-card' : '';
      const bottom = i === rows.length - 1 ? 'mb-2.5 rounded-b-card' : '';
      return (
        <View className={`overflow-hidden bg-card ${top} ${bottom}`}>
          {i > 0 && <RowDivider />}
          {draw(row, i)}
        </View>
      );
    },
  }));
  const heading = title && rows.length > 0 && (
    <SectionTitle title={title} aside={aside} />
  );
  return block(key, heading).concat(cells);
}

const drawCell = ({item}: {item: Cell}) => item.draw();

/** A screen's scrolling content, for lists of any length. */
export function CardList({parts}: {parts: Cell[][]}) {
  return (
    <FlatList
      {...useScrollProps()}
      data={parts.flat()}
      renderItem={drawCell}
      initialNumToRender={12}
      windowSize={5}
      // Android would take the focus from a field as it clips it.
      removeClippedSubviews={false}
    />
  );
}
