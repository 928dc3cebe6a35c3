import lands from '../../domain/records/lands.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';

/** Notes where a grower holds land, which decides whose services and which inspectors they see. */
const refreshLandDistricts = async (tx, growerId) => {
  const held = await tx.find('lands', { growerId });
  const landDistricts = [...new Set(held.map(({ district }) => district))].sort();
  await tx.update('growers', growerId, { landDistricts });
};

const byItsGrower = {
  roles: ['grower'],
  after: ({ tx, record }) => refreshLandDistricts(tx, record.growerId),
};

export default defineResource(lands, {
  audience: ({ growerId, district, verification }) => [
    channel.grower(growerId),
    verification !== 'draft' && channel.districtInspectors(district),
  ],
  create: byItsGrower,
  update: byItsGrower,
  delete: byItsGrower,
});
