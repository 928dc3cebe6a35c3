import { BUYER_ROLES, OFFICE_ROLES } from '@tea-grower/domain/roles';
import CorrectWeighingScreen from './CorrectWeighingScreen';
import DaySheetScreen from './DaySheetScreen';
import paramsOf from './paramsOf';
import ReceiptScreen from './ReceiptScreen';
import ReviewNotice from './ReviewNotice';
import ReviewScreen from './ReviewScreen';
import TodayFigure from './TodayFigure';
import VoidWeighingScreen from './VoidWeighingScreen';
import WeighButton from './WeighButton';
import WeighScreen from './WeighScreen';

const latest = ({ weighings }) =>
  paramsOf(weighings.find(({ voided, check }) => !voided && !check));

export default {
  screens: {
    Weigh: {
      component: WeighScreen,
      who: BUYER_ROLES,
      tour: ({ growers }) => [{}, { growerId: growers[0].id }],
    },
    Receipt: { component: ReceiptScreen, who: ['grower', ...BUYER_ROLES], tour: latest },
    VoidWeighing: { component: VoidWeighingScreen, who: BUYER_ROLES, tour: latest },
    CorrectWeighing: { component: CorrectWeighingScreen, who: BUYER_ROLES, tour: latest },
    DaySheet: { component: DaySheetScreen, who: BUYER_ROLES },
    WeighingReview: { component: ReviewScreen, who: OFFICE_ROLES },
  },
  sections: [
    { slot: 'band', who: BUYER_ROLES, order: 10, component: TodayFigure },
    { slot: 'body', who: BUYER_ROLES, order: 5, component: WeighButton },
    { slot: 'body', who: OFFICE_ROLES, order: 8, component: ReviewNotice },
  ],
  corrects: { weighings: (weighing) => ['CorrectWeighing', paramsOf(weighing)] },
};
