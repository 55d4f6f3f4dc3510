import {SelectField} from '../../../components/fields/SelectField';
import {useOverlays} from '../../../components/overlays/useOverlays';
import {AREAS} from '../../../constants/areas';
import {AREA_KEYS, type AreaKey} from '../../../models/careItem';

const OPTIONS = AREA_KEYS.map(value => ({
  value,
  label: AREAS[value].name,
  icon: AREAS[value].icon,
}));

export function AreaField({
  value,
  onChange,
}: {
  value: AreaKey;
  onChange(areaId: AreaKey): void;
}) {
  const {choose} = useOverlays();
  async function pick() {
    onChange(
      (await choose({title: 'Area', options: OPTIONS, selected: value})) ??
        value,
    );
  }
  return <SelectField label="Area" value={AREAS[value].name} onPress={pick} />;
}
