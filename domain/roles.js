export const ROLES = ['grower', 'collector', 'dealer', 'factory', 'inspector', 'provider'];

/** The roles that belong to a factory and take in leaf. */
export const BUYER_ROLES = ['collector', 'dealer', 'factory'];

/** The roles that carry leaf from a centre to the factory. */
export const CARRIER_ROLES = ['collector', 'dealer'];

/** The roles that keep the registry and the centres, and rule on doubtful weighings. */
export const OFFICE_ROLES = ['dealer', 'factory'];

export const isBuyer = (user) => BUYER_ROLES.includes(user.role);

export const isOffice = (user) => OFFICE_ROLES.includes(user.role);

export const isGrower = (user) => user.role === 'grower';

/** A factory user works at every centre of the factory; a collector or dealer, at their own. */
export const worksAt = (user, center) =>
  user.role === 'factory'
    ? user.factoryId === center.factoryId
    : user.centerIds.includes(center.id);
