import { queueOf } from '@tea-grower/domain/inspectionTasks';
import QueueScreen from './QueueScreen';
import QueueSection from './QueueSection';
import ReportFormScreen from './ReportFormScreen';
import ReportScreen from './ReportScreen';
import ReportsScreen from './ReportsScreen';
import TaskScreen from './TaskScreen';

const inspectors = ['inspector'];
const readers = ['inspector', 'grower'];

const openTasks = (records) => queueOf(records, []).map(({ taskType, id }) => ({ taskType, id }));

export default {
  screens: {
    InspectionQueue: { component: QueueScreen, who: inspectors },
    InspectionTask: { component: TaskScreen, who: inspectors, tour: openTasks },
    InspectionForm: {
      component: ReportFormScreen,
      who: inspectors,
      tour: (records) => openTasks(records)[0],
    },
    InspectionReports: { component: ReportsScreen, who: inspectors },
    InspectionReport: {
      component: ReportScreen,
      who: readers,
      tour: ({ inspections }) => ({ id: inspections[0].id }),
    },
  },
  sections: [{ slot: 'body', component: QueueSection, who: inspectors, order: 10 }],
  tiles: [{ screen: 'InspectionReports', label: 'inspections.reports', icon: 'file-sign' }],
  corrects: {
    inspections: ({ id, taskType, refId }) => [
      'InspectionForm',
      { taskType, id: refId, reportId: id },
    ],
  },
};
