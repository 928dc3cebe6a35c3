import { isApplicant, isApprover } from '@tea-grower/domain/records/users';
import { ROLES } from '@tea-grower/domain/roles';
import ApplicantScreen from './ApplicantScreen';
import ApplyAgainScreen from './ApplyAgainScreen';
import ApprovalsScreen from './ApprovalsScreen';
import ChangeNameScreen from './ChangeNameScreen';
import ChangePasswordScreen from './ChangePasswordScreen';
import ProfileScreen from './ProfileScreen';
import RegisterScreen from './RegisterScreen';
import ResetNotice from './ResetNotice';
import ResetPasswordScreen from './ResetPasswordScreen';
import SetupScreen from './SetupScreen';
import StaffMemberScreen from './StaffMemberScreen';
import StaffScreen from './StaffScreen';
import { useApplicantCount } from './useApplicants';
import WaitingScreen from './WaitingScreen';

const admins = ({ isAdmin }) => isAdmin;

export default {
  screens: {
    Register: { component: RegisterScreen, who: ['signedOut'] },
    ResetPassword: { component: ResetPasswordScreen, who: ['signedOut'] },
    // The link may be opened in a browser where someone is signed in.
    Setup: { component: SetupScreen, who: ['signedOut', 'inactive', ...ROLES] },
    Waiting: { component: WaitingScreen, who: ['inactive'] },
    ApplyAgain: { component: ApplyAgainScreen, who: ['inactive'] },
    Profile: { component: ProfileScreen, who: ROLES },
    ChangeName: { component: ChangeNameScreen, who: ROLES },
    ChangePassword: { component: ChangePasswordScreen, who: ROLES },
    Approvals: { component: ApprovalsScreen, who: isApprover, useCount: useApplicantCount },
    Applicant: {
      component: ApplicantScreen,
      who: isApprover,
      tour: ({ users }) => ({ id: users.find(isApplicant).id }),
    },
    Staff: { component: StaffScreen, who: admins },
    StaffMember: {
      component: StaffMemberScreen,
      who: admins,
      tour: ({ centers }, admin) => [
        { id: centers.flatMap(({ collectorIds }) => collectorIds)[0] },
        { id: admin.id },
      ],
    },
  },
  links: [
    { screen: 'Register', label: 'accounts.register.title' },
    { screen: 'ResetPassword', label: 'accounts.reset.link' },
  ],
  tiles: [
    {
      screen: 'Approvals',
      label: 'home.tabs.Approvals',
      icon: 'account-check',
      who: admins,
      useCount: useApplicantCount,
      order: 80,
    },
    { screen: 'Staff', label: 'accounts.staff.title', icon: 'badge-account-outline', order: 82 },
  ],
  sections: [{ slot: 'body', who: ROLES, order: 5, component: ResetNotice }],
  corrects: { users: () => ['ChangeName'] },
};
