export default {
  factory: 'Factory',
  role: 'Your role',
  call: 'Call %{name}',
  signOut: 'Sign out',
  changeName: 'Change name',
  codeLife: 'Works once, until %{time}',
  states: {
    pending: 'Waiting for approval',
    declined: 'Declined',
    suspended: 'Suspended',
  },
  register: {
    title: 'Create an account',
    submit: 'Register',
    needsApproval: 'This role must be approved before you can start.',
    factoryHint: 'The factory you work for. If it is not listed, leave this empty.',
  },
  setup: {
    title: 'Set up your factory',
    submit: 'Create the factory',
    factoryName: 'Factory name',
    admin: 'You, as its admin',
    needsLink: 'To create a factory, open the link from whoever runs the server.',
  },
  password: {
    change: 'Change password',
    current: 'Current password',
    new: 'New password',
    hint: 'At least %{min} characters.',
    endsOthers: 'You will be signed out on your other phones.',
    changed: 'Password changed',
  },
  reset: {
    link: 'Forgot password?',
    title: 'Reset password',
    hint: 'Ask your factory’s admin for a reset code. If you have no factory, ask whoever runs the server.',
    code: 'Reset code',
    issue: 'Give a password reset code',
    instructions:
      'Give this code only to %{name}. On the sign-in screen they tap “%{link}” and choose a new password.',
    notice:
      'Your password was reset with a code on %{time}. If that was not you, change it and tell the tea inspector.',
    wasMe: 'That was me',
    last: 'Last password reset',
  },
  waiting: {
    check: 'Check again',
    applyAgain: 'Apply again',
    why: {
      factory:
        'Your factory’s admin or a tea inspector must approve you. This screen moves on by itself when they do.',
      district:
        'A factory admin or tea inspector of your district must approve you. This screen moves on by itself when they do.',
      inspector:
        'Another inspector of your district, or whoever runs the server, must approve you. This screen moves on by itself when they do.',
      declined:
        'Your application was declined. You can apply again, to another factory or in another role.',
      suspended:
        'Ask the factory office, or whoever runs the server. Nothing you saved is lost, and weighings still go to the office.',
    },
  },
  approvals: {
    none: 'Nobody is waiting for approval.',
    application: 'Application',
    beSure:
      'Phone numbers are not checked at registration. Approve only someone you know has applied.',
    approve: 'Approve',
    decline: 'Decline',
    declineMessage: '%{name} will be told, and can apply again.',
    done: {
      approve: '%{name} is approved',
      decline: '%{name} is declined',
    },
  },
  staff: {
    title: 'Staff',
    noCenter: 'No centre yet',
    worksAt: 'Works at',
    isAdmin: 'Admin',
    isAdminHint: 'Approves and suspends staff, and gives reset codes.',
    canPay: 'Prices and payouts',
    canPayHint: 'Sets the month’s price and generates payouts.',
    stepDown: 'You will no longer be an admin. Only another admin can undo this.',
    giveUp: 'Stop being an admin',
    suspend: 'Suspend',
    suspendMessage:
      '%{name} will be shut out at once. Weighings still on their phone will come to the office to accept or void.',
    suspended: 'This person cannot see or change anything.',
    reinstate: 'Reinstate',
  },
};
