import { averageStars } from '../../domain/records/ratings.js';

/** What each of a provider's services says about the provider. */
export const listingOf = async (tx, providerId) => {
  const provider = await tx.get('users', providerId);
  const { name, phone, about = '' } = (await tx.findOne('businesses', { providerId })) ?? provider;
  const ratings = await tx.find('ratings', { providerId });
  return {
    providerName: name,
    providerPhone: phone,
    providerAbout: about,
    ratingAverage: averageStars(ratings),
    ratingCount: ratings.length,
    withdrawn: provider.status !== 'active',
  };
};

export const relist = async ({ tx, record: { providerId } }) => {
  const listing = await listingOf(tx, providerId);
  for (const { id } of await tx.find('services', { providerId }))
    await tx.update('services', id, listing);
};
