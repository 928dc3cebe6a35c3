import { centreOf } from '@tea-grower/domain/boundary';
import { useWatch } from 'react-hook-form';
import { useFormScope } from '../../components/form/FormScope';
import { useRecords } from '../../redux/hooks';
import towns from '../../services/map/towns';

/** Where the map opens when the phone's position is unknown: the best known place in the district. */
export default () => {
  const district = useWatch({ control: useFormScope().control, name: 'district' });
  const inDistrict = (place) => place.district === district;
  const land = useRecords('lands').records.find(inDistrict);
  const center = useRecords('centers').records.find((one) => inDistrict(one) && one.lat !== null);
  const place = (land && centreOf(land)) ?? center ?? towns.find(({ name }) => name === district);
  return place && [place];
};
