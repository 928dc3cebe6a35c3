import factories from '../../domain/records/factories.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';

export default defineResource(factories, {
  audience: ({ id, district }) => [channel.factoryCircle(id), channel.districtInspectors(district)],
});
