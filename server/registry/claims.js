import { claimFields } from '../../domain/accountForms.js';
import Problem from '../../domain/Problem.js';
import { OFFICE_ROLES } from '../../domain/roles.js';
import { loadActor } from '../accounts/actor.js';
import { findCode, issueCode } from '../accounts/codes.js';
import { judgeGuess, ownBuckets } from '../accounts/guesses.js';
import { routeFor } from '../http/routeOptions.js';
import { targetId } from '../records/routes.js';
import mergeGrowers from './mergeGrowers.js';

/** The routes by which a grower takes a buyer's record of them into their own account. */
export default async (app) => {
  const { store } = app;
  const { growers } = store.resources;

  /** Runs `work` on the record that a code is for, unless another account has claimed it. */
  const withClaimed = ({ actor, input }, work) => {
    const refusal = new Problem('code_wrong', { field: 'code' });
    return judgeGuess(store, ownBuckets(`claim/${actor.id}`), refusal, async (tx) => {
      const code = await findCode(tx, 'claim', input.code);
      const grower = await tx.get('growers', code?.subjectId);
      return grower && (grower.userId ?? actor.id) === actor.id && work(tx, grower);
    });
  };

  app.post(
    '/growers/:id/claim-code',
    routeFor(OFFICE_ROLES, undefined, 'Issue a claim code for a grower who has no account'),
    (request) =>
      store.write(async (tx) => {
        const actor = await loadActor(tx, request.actor.id);
        const grower = await tx.get('growers', targetId(request));
        if (!grower || !growers.isVisible(grower, actor)) throw new Problem('not_found');
        if (grower.userId) throw new Problem('already_claimed');
        tx.audit(actor, 'growers.claim-code', grower);
        return issueCode(tx, 'claim', grower.id, actor);
      }),
  );

  app.post(
    '/claims/preview',
    routeFor(['grower'], claimFields, 'See whose book a claim code is for'),
    (request) =>
      withClaimed(request, async (tx, { name, leafBookNo, centerId }) => {
        const center = await tx.get('centers', centerId);
        return { name, leafBookNo, centerName: center?.name, factoryName: center?.factoryName };
      }),
  );

  app.post(
    '/claims',
    routeFor(['grower'], claimFields, 'Join the book of a claim code to your account'),
    (request) =>
      withClaimed(request, async (tx, grower) => {
        const actor = await loadActor(tx, request.actor.id);
        // A repeat, after a lost reply.
        if (grower.userId) return growers.show(grower, actor);
        tx.audit(actor, 'growers.claim', grower, { formerId: actor.growerId, name: grower.name });
        return growers.show(await mergeGrowers(tx, actor, grower), actor);
      }),
  );
};
