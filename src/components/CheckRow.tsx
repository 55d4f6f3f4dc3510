import {CheckMark} from './CheckMark';
import {Row, type RowProps} from './Row';

export function CheckRow({checked, ...row}: RowProps & {checked: boolean}) {
  return (
    <Row
      role="checkbox"
      aria-checked={checked}
      leading={<CheckMark checked={checked} />}
      {...row}
    />
  );
}
