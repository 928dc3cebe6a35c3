// Consonants that one of the three scripts does not tell apart share a letter.
const SOUNDS = {
  k: 'kgqxකඛගඝඟக',
  s: 'csjzචඡජඣඦශෂසசஜஷஸஶ',
  t: 'tdටඨඩඪඬතථදධඳடத',
  p: 'pbfපඵබභඹෆப',
  n: 'nණනඞඤඥංஙஞணநன',
  m: 'mමம',
  r: 'rරෘரற',
  l: 'lලළலளழ',
  v: 'vwවவ',
  ' ': ' .',
};

const SOUND_OF = new Map(
  Object.entries(SOUNDS).flatMap(([sound, letters]) => [...letters].map((one) => [one, sound])),
);

export const scriptOf = (text) => {
  if (/[\u0D80-\u0DFF]/.test(text)) return 'si';
  return /[\u0B80-\u0BFF]/.test(text) ? 'ta' : 'en';
};

/** The consonants of a lower-case name, alike in each script: nimal, නිමල් and நிமல் are `nml`. */
export const soundKey = (name) => {
  let key = '';
  for (const letter of name.replace(/c(?!h)/g, 'k')) {
    const sound = SOUND_OF.get(letter);
    if (sound && !key.endsWith(sound)) key += sound;
  }
  return key;
};
