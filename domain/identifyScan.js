import { readCode } from './codes.js';
import Problem from './Problem.js';

const refuse = (code) => ({ problem: new Problem(code) });

/**
 * What a scan stands for: { grower }, { bagId } or { problem }. A scan is { text } from a camera or
 * USB scanner, or a tag: { uid, text, unread }, whose text is null when it is blank or unread.
 * `staleTag` marks a grower found by a tag other than the one on record: it was replaced, or its
 * issue has not reached this phone yet.
 */
export default ({ uid, text, unread }, growerIndex) => {
  const code = readCode(text ?? '');
  if (code.type === 'bag') return { bagId: code.id };
  const holder = uid && growerIndex.byUid(uid);
  // A tag that names someone else was issued anew, and this phone has not heard yet.
  const isReissued = code.id && growerIndex.byId(code.id) !== holder;
  if (holder && !isReissued) return { grower: holder };
  if (unread) return refuse('tag_not_read');
  if (code.type === 'newer') return refuse('code_newer');
  if (code.type === 'foreign') {
    if (!uid) return refuse('code_foreign');
    return refuse(text === null ? 'tag_blank' : 'tag_foreign');
  }
  const grower = growerIndex.byId(code.id);
  if (!grower) return refuse('grower_unknown');
  return uid ? { grower, staleTag: true } : { grower };
};
