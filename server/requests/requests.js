import { centreOf } from '../../domain/boundary.js';
import Problem from '../../domain/Problem.js';
import requests from '../../domain/records/requests.js';
import { ROLES } from '../../domain/roles.js';
import { attachPhotos, checkPhotos } from '../photos/attach.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';
import { ownCenter, ownLand } from './places.js';

const NO_POSITION = { lat: null, lng: null };

/** For each kind of request: whom a new one goes to, and the channels on which they hear of it. */
const TARGETS = {
  collection: {
    address: async (context, { landId }) => {
      const center = await ownCenter(context);
      const land = await ownLand(context, landId);
      return {
        targetId: center.id,
        targetName: center.name,
        factoryId: center.factoryId,
        landName: land?.name,
        ...(land && centreOf(land)),
      };
    },
    channels: ({ targetId, factoryId }) => [channel.center(targetId), channel.factory(factoryId)],
  },
  subsidy: {
    address: async (context, { landId, photoUrls }) => {
      await checkPhotos(context, photoUrls);
      const land = await ownLand(context, landId);
      return { district: land.district, landName: land.name, ...NO_POSITION };
    },
    channels: ({ district }) => [channel.districtInspectors(district)],
  },
  service: {
    address: async ({ tx, actor }, { serviceId }) => {
      const service = await tx.get('services', serviceId);
      const isOffered = service && tx.resources.services.isVisible(service, actor);
      if (!isOffered) throw new Problem('reference_unknown', { field: 'serviceId' });
      return {
        targetId: service.providerId,
        targetName: service.providerName,
        serviceName: service.name,
        district: actor.grower.district,
        ...NO_POSITION,
      };
    },
    channels: ({ targetId }) => [channel.user(targetId)],
  },
};

export default defineResource(requests, {
  audience: (request) => [
    channel.grower(request.growerId),
    ...TARGETS[request.kind].channels(request),
  ],
  create: {
    roles: ['grower'],
    prepare: (context) => TARGETS[context.record.kind].address(context, context.record.payload),
    after: (context) => attachPhotos(context, 'requests', context.record.payload.photoUrls ?? []),
  },
  update: { roles: ROLES },
});
