import Problem from '../../domain/Problem.js';
import bags from '../../domain/records/bags.js';
import { BUYER_ROLES, worksAt } from '../../domain/roles.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';
import { readState } from './steps.js';

const checkCenter = ({ actor, refs: { centerId: center } }) => {
  if (center && !worksAt(actor, center)) throw new Problem('forbidden', { field: 'centerId' });
};

export default defineResource(bags, {
  audience: ({ centerId, factoryId }) =>
    centerId
      ? [channel.center(centerId), channel.factory(factoryId)]
      : [channel.factoryStaff(factoryId)],
  create: {
    roles: BUYER_ROLES,
    prepare: (context) => {
      checkCenter(context);
      // Another phone may already have sent weighings of this bag.
      return readState(context.tx, context.record);
    },
  },
  update: { roles: BUYER_ROLES, prepare: checkCenter },
  delete: { roles: BUYER_ROLES },
});
