import {Check} from '../../constants/icons';
import {RowGroup} from '../Card';
import {Icon, type Glyph} from '../Icon';
import {IconTile} from '../IconTile';
import {Row} from '../Row';
import {Text} from '../Text';
import type {Close} from './OverlayHost';
import {Sheet} from './Sheet';

export interface Option<T> {
  value: T;
  label: string;
  detail?: string | null;
  icon?: Glyph;
}

export interface Choice<T> {
  title: string;
  /** With an icon and a detail, the title reads as the record being acted on. */
  icon?: Glyph;
  detail?: string;
  /** A falsy entry is left out, so that an option can be conditional. */
  options: (Option<T> | false | null | undefined)[];
  selected?: T;
}

export function ChoiceSheet<T>({
  title,
  icon,
  detail,
  options,
  selected,
  onClose,
}: Choice<T> & {onClose: Close<T>}) {
  return (
    <Sheet label={title} onDismiss={onClose}>
      <RowGroup>
        {icon ? (
          <Row
            title={title}
            detail={detail}
            leading={<IconTile glyph={icon} />}
          />
        ) : (
          <Text role="heading" variant="title" className="px-3.5 pb-3 pt-1">
            {title}
          </Text>
        )}
        {options.map(
          (option, i) =>
            option && (
              <Row
                key={i}
                title={option.label}
                detail={option.detail}
                icon={option.icon}
                aria-label={
                  option.value === selected
                    ? `${option.label}, selected`
                    : undefined
                }
                value={option.value === selected && <Icon glyph={Check} />}
                onPress={() => onClose(option.value)}
              />
            ),
        )}
      </RowGroup>
    </Sheet>
  );
}
