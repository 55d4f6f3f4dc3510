import type {Glyph} from '../components/Icon';
import type {AreaKey} from '../models/careItem';
import * as icons from './icons';

export const AREAS: Record<AreaKey, {name: string; icon: Glyph}> = {
  hair: {name: 'Hair', icon: icons.Scissors},
  face: {name: 'Face & skin', icon: icons.ScanFace},
  brows: {name: 'Brows & lashes', icon: icons.Eye},
  teeth: {name: 'Teeth & mouth', icon: icons.Toothbrush},
  hands: {name: 'Hands & nails', icon: icons.Hand},
  bodySkin: {name: 'Body skin', icon: icons.Droplets},
  hairRemoval: {name: 'Hair removal', icon: icons.Feather},
  feet: {name: 'Feet', icon: icons.Footprints},
  hygiene: {name: 'Hygiene & fragrance', icon: icons.SprayCan},
  wholeBody: {name: 'Whole body & exercise', icon: icons.Dumbbell},
};
