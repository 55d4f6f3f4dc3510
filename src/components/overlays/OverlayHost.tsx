import {createContext, useMemo, useState, type ReactNode} from 'react';
import {Keyboard, View} from 'react-native';
import type {Picker} from '../../services/picker';
import {hideToast} from './toast';

/** Closes an overlay with its answer, or with none when it is dismissed. */
export type Close<T> = (answer?: T) => void;
type Present = <T = void>(
  draw: (close: Close<T>) => ReactNode,
) => Promise<T | undefined>;

export const OverlayContext = createContext<{
  present: Present;
  Picker: Picker;
} | null>(null);

/** Draws sheets and dialogs over the app, and hides what they cover. */
export function OverlayHost({
  Picker,
  children,
}: {
  Picker: Picker;
  children: ReactNode;
}) {
  const [layers, setLayers] = useState<{key: number; content: ReactNode}[]>([]);

  const context = useMemo(() => {
    let count = 0;
    const present: Present = draw =>
      new Promise(resolve => {
        const key = count++;
        const content = draw(answer => {
          setLayers(open => open.filter(layer => layer.key !== key));
          resolve(answer);
        });
        Keyboard.dismiss();
        hideToast();
        setLayers(open => [...open, {key, content}]);
      });
    return {present, Picker};
  }, [Picker]);

  return (
    <OverlayContext value={context}>
      <View
        collapsable={false}
        aria-hidden={layers.length > 0}
        className="flex-1">
        {children}
      </View>
      {layers.map(({key, content}, i) => (
        <View
          key={key}
          collapsable={false}
          aria-hidden={i < layers.length - 1}
          className="absolute inset-0">
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}
