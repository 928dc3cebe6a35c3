import { TASKS } from '../../domain/inspectionTasks.js';
import Problem from '../../domain/Problem.js';
import inspections from '../../domain/records/inspections.js';
import { movedTo } from '../../domain/requestStatus.js';
import { sameValue } from '../../domain/sameValue.js';
import { attachPhotos, checkPhotos } from '../photos/attach.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';

/** What a decision changes in the record that it is about. */
const OUTCOMES = {
  land: (land, isApproved) => ({ verification: isApproved ? 'verified' : 'rejected' }),
  subsidy: (request, isApproved, { actor, record }) =>
    movedTo(request, isApproved ? 'done' : 'rejected', actor, record.at),
};

const findOpenTask = async ({ tx, actor, record: { taskType, refId } }) => {
  const { kind, isTask, isOpen } = TASKS[taskType];
  const task = await tx.getStored(kind, refId);
  if (!task || !isTask(task) || !tx.resources[kind].isVisible(task, actor)) {
    throw new Problem('reference_unknown', { field: 'refId' });
  }
  if (task.deleted || !isOpen(task)) throw new Problem('task_closed');
  return task;
};

const boundaryInspected = ({ taskType, boundary: seen }, task) => {
  if (taskType !== 'land') return { boundary: [] };
  const boundary = seen.length > 0 ? seen : task.boundary;
  return { boundary, outdated: !sameValue(boundary, task.boundary) };
};

const prepare = async (context) => {
  const { record } = context;
  const task = await findOpenTask(context);
  await checkPhotos(context, record.photoUrls);
  return {
    growerId: task.growerId,
    growerName: task.growerName,
    district: task.district,
    landName: TASKS[record.taskType].describe(task).landName,
    ...boundaryInspected(record, task),
  };
};

const after = async (context) => {
  const { tx, record } = context;
  await attachPhotos(context, 'inspections', record.photoUrls);
  if (record.outdated) return;
  const { kind } = TASKS[record.taskType];
  const task = await tx.get(kind, record.refId);
  const outcome = OUTCOMES[record.taskType](task, record.decision === 'approved', context);
  await tx.update(kind, task.id, outcome);
};

// A signed report is never changed or deleted.
export default defineResource(inspections, {
  audience: ({ growerId, district }) => [
    channel.grower(growerId),
    channel.districtInspectors(district),
  ],
  create: { roles: ['inspector'], prepare, after, audited: true },
});
