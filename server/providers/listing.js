import { averageStars } from '../../domain/records/ratings.js';

/** What each of a provider's services says about the provider. */
export const listingOf = async (tx, providerId) => {
  const business = await tx.findOne('businesses', { providerId });
  const { name, phone, about = '' } = business ?? (await tx.get('users', providerId));
  const ratings = await tx.find('ratings', { providerId });
  return {
    providerName: name,
    providerPhone: phone,
    providerAbout: about,
    ratingAverage: averageStars(ratings),
    ratingCount: ratings.length,
  };
};

export const relist = async ({ tx, record: { providerId } }) => {
  const listing = await listingOf(tx, providerId);
  for (const { id } of await tx.find('services', { providerId }))
    await tx.update('services', id, listing);
};
