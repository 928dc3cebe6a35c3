import { boundaryField } from '../boundary.js';
import { notAfter } from '../calendar.js';
import { choice, derived, district, flag, identifier, instant, text } from '../fields.js';
import { photoUrls } from '../photos.js';
import { signature } from '../signature.js';

export default {
  name: 'inspections',
  fields: {
    taskType: choice(['land', 'subsidy']),
    // The land, or the subsidy request.
    refId: identifier(),
    findings: text({ max: 2000 }),
    photoUrls: photoUrls({ min: 1 }),
    inspectorSig: signature(),
    growerSig: signature(),
    decision: choice(['approved', 'rejected']),
    at: instant({ optional: true }),
    // The land's boundary as the inspector saw it. Left out, it is the one that the server holds.
    boundary: boundaryField(),
    ...derived({
      inspectorId: identifier(),
      inspectorName: text(),
      growerId: identifier(),
      growerName: text(),
      landName: text(),
      district: district(),
      // The boundary had changed by the time the report arrived, so it decided nothing.
      outdated: flag(),
    }),
  },
  derive: (inspection, { user, now, madeAt }) => ({
    at: notAfter(inspection.at ?? madeAt, now),
    inspectorId: user.id,
    inspectorName: user.name,
  }),
};
