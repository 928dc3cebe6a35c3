import { boundaryField, boundaryProblemOf, hectaresOf, withoutRepeats } from '../boundary.js';
import { choice, decimal, derived, district, identifier, instant, text } from '../fields.js';
import Problem from '../Problem.js';
import { changedFields } from '../sameValue.js';

const TENURES = ['owned', 'co_owned', 'state_grant', 'state_permit', 'leased', 'temple', 'other'];

/** Whether the grower has yet to ask for, or ask again for, an inspection. */
export const maySubmit = ({ verification }) => ['draft', 'rejected'].includes(verification);

// A decision is about the land as it stood, so a change undoes it.
const AFTER_CHANGE = { verified: 'submitted', rejected: 'draft' };

const verificationOf = (land, before) => {
  const was = before?.verification ?? 'draft';
  if (land.verification === 'submitted') return 'submitted';
  if (land.verification !== was) throw new Problem('verification_fixed', { field: 'verification' });
  const isChanged = before && Object.keys(changedFields(before, land)).length > 0;
  return (isChanged && AFTER_CHANGE[was]) || was;
};

export default {
  name: 'lands',
  fields: {
    name: text(),
    tenure: choice(TENURES),
    variety: text({ max: 60, initial: '' }),
    // The grower's own district, if left out.
    district: district({ optional: true }),
    boundary: boundaryField(),
    verification: choice(['draft', 'submitted', 'verified', 'rejected'], { initial: 'draft' }),
    ...derived({
      growerId: identifier(),
      // For inspectors, who cannot look growers up.
      growerName: text(),
      areaHa: decimal({ places: 4, max: 100_000_000_000 }),
      submittedAt: instant(),
    }),
  },

  derive: (land, { user, madeAt, before }) => {
    const boundary = withoutRepeats(land.boundary);
    const verification = verificationOf({ ...land, boundary }, before);
    const isNewlySubmitted = verification === 'submitted' && before?.verification !== 'submitted';
    return {
      boundary,
      verification,
      district: land.district ?? user.district,
      growerId: user.growerId,
      growerName: user.name,
      areaHa: hectaresOf(boundary),
      submittedAt: isNewlySubmitted ? madeAt : land.submittedAt,
    };
  },

  check: ({ boundary }) => {
    const code = boundaryProblemOf(boundary);
    if (code) throw new Problem(code, { field: 'boundary' });
  },
};
