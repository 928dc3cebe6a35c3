import { stepOfEmptying } from '../../domain/bagSteps.js';
import bagEmptyings from '../../domain/records/bagEmptyings.js';
import { BUYER_ROLES } from '../../domain/roles.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';
import { addStep, bagsOf } from './steps.js';

export default defineResource(bagEmptyings, {
  audience: ({ factoryId, centerIds, authorId }) => [
    channel.factoryHistory(factoryId),
    channel.user(authorId),
    ...centerIds.map(channel.centerHistory),
  ],
  create: {
    roles: BUYER_ROLES,
    prepare: async ({ tx, record }) => {
      const bags = await bagsOf(tx, record);
      return { centerIds: [...new Set(bags.map((bag) => bag.centerId))].filter(Boolean) };
    },
    after: ({ tx, record }) => addStep(tx, record, stepOfEmptying(record)),
  },
});
