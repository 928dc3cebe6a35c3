import Problem from '../../domain/Problem.js';

/** One of the grower's own lands, or nothing if none is named. */
export const ownLand = async ({ tx, actor }, landId) => {
  if (!landId) return undefined;
  const land = await tx.get('lands', landId);
  if (land?.growerId !== actor.growerId)
    throw new Problem('reference_unknown', { field: 'landId' });
  return land;
};

/** The centre whose collectors come for the grower's leaf. */
export const ownCenter = async ({ tx, actor }) => {
  const center = await tx.get('centers', actor.grower.centerId);
  if (!center) throw new Problem('no_center');
  return center;
};
