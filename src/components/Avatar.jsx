import {getInitials} from '../utils/text';
import IconTile from './IconTile';

const TONES = ['info', 'success', 'warning', 'danger'];

const selectTone = name =>
  TONES[
    [...name].reduce(
      (hash, character) => (hash * 31 + character.codePointAt(0)) % 997,
      0,
    ) % TONES.length
  ];

const Avatar = ({name, size = 40}) => (
  <IconTile
    isRound
    size={size}
    text={getInitials(name)}
    tone={selectTone(name)}
  />
);

export default Avatar;
