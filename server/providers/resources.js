import { flag } from '../../domain/fields.js';
import Problem from '../../domain/Problem.js';
import businesses from '../../domain/records/businesses.js';
import ratings from '../../domain/records/ratings.js';
import services from '../../domain/records/services.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';
import { listingOf, relist } from './listing.js';

const roles = ['provider'];

export default [
  defineResource(businesses, {
    audience: ({ providerId }) => [channel.user(providerId)],
    create: {
      roles,
      prepare: async ({ tx, actor }) => {
        if (await tx.findOne('businesses', { providerId: actor.id }))
          throw new Problem('business_exists');
      },
      after: relist,
    },
    update: { roles, after: relist },
  }),

  defineResource(services, {
    // While the provider is suspended.
    internal: { withdrawn: flag() },
    audience: ({ providerId, areas, withdrawn }) => [
      channel.user(providerId),
      ...(withdrawn ? [] : areas.map(channel.districtGrowers)),
    ],
    create: { roles, prepare: ({ tx, actor }) => listingOf(tx, actor.id) },
    update: { roles },
    delete: { roles },
  }),

  defineResource(ratings, {
    audience: ({ growerId, providerId }) => [channel.grower(growerId), channel.user(providerId)],
    create: {
      roles: ['grower'],
      prepare: async ({ tx, record: { requestId } }) => {
        if (await tx.findOne('ratings', { requestId })) throw new Problem('already_rated');
      },
      after: relist,
    },
  }),
];
