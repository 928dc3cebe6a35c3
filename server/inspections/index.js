import { signatureOfStrokes } from '../../domain/signature.js';
import inspections from './inspections.js';

const PAD = { width: 320, height: 200 };

const scribble = (loops) => {
  const points = Array.from({ length: 120 }, (_, step) => ({
    x: 40 + step * 2 + 14 * Math.cos((step * loops) / 20),
    y: 100 + (45 - step / 4) * Math.sin((step * loops) / 20),
  }));
  return signatureOfStrokes([points], PAD);
};

const sample = async ({ create, lands, photo }) => {
  await create('inspector', 'inspections', {
    taskType: 'land',
    refId: lands.main.id,
    findings: 'The boundary matches the deed. The tea is in good order.',
    photoUrls: [await photo('inspector')],
    inspectorSig: scribble(5),
    growerSig: scribble(8),
    decision: 'approved',
  });
  await create('grower', 'requests', {
    kind: 'subsidy',
    payload: {
      scheme: 'infilling',
      landId: lands.main.id,
      amountLkr: 45_000,
      photoUrls: [await photo('grower')],
    },
  });
};

export default { resources: [inspections], sample };
