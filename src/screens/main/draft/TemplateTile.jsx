import IconTile from '../../../components/IconTile';

const TILES = new Map([
  ['leave', {icon: 'sunny-outline', tone: 'success'}],
  ['trip', {icon: 'airplane-outline', tone: 'info'}],
  ['expense', {icon: 'receipt-outline', tone: 'warning'}],
  ['purchase', {icon: 'cart-outline', tone: 'danger'}],
]);
const DEFAULT_TILE = {icon: 'document-outline'};

const TemplateTile = ({category}) => (
  <IconTile {...(TILES.get(category) ?? DEFAULT_TILE)} />
);

export default TemplateTile;
