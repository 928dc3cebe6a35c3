import indexGrowers from '@tea-grower/domain/growerIndex';
import { useRecords } from '../../redux/hooks';

/** The index of the growers on this phone: `byId`, `byUid`, `byBook` and `search`. */
export default () => indexGrowers(useRecords('growers').records);
