import {Text} from './Text';

/** A sentence or two on the page, above the cards that it explains. */
export function Intro({text}: {text: string}) {
  return (
    <Text variant="small" tone="muted" className="px-3">
      {text}
    </Text>
  );
}
