export default {
  title: 'Messages',
  write: 'New message',
  none: 'No messages yet. Write one to start.',
  noInspector: 'No inspector or service provider works in your district yet.',
  noGrower: 'Growers appear here once they send you a task or a request.',
  text: 'Message',
  send: 'Send',
  you: 'You',
  unread: '%{number} unread',
  sendAgain: 'Send again',
  news: {
    channel: 'Weighings, messages and requests',
    weighing: {
      one: 'Your leaf was weighed: %{kg}.',
      other: '%{count} new weighings: %{kg} in all.',
    },
    voided: {
      one: 'A weighing of %{kg} was voided.',
      other: '%{count} weighings were voided.',
    },
    message: {
      one: '%{name} sent you a message.',
      other: 'You have %{count} new messages.',
    },
    request: {
      one: '%{name} sent a request.',
      other: 'You have %{count} new requests.',
    },
    cancelled: {
      one: '%{name} cancelled a request.',
      other: '%{count} requests were cancelled.',
    },
    answer: {
      one: 'Your request has an answer.',
      other: '%{count} of your requests have an answer.',
    },
    decision: {
      one: 'The inspector has decided on %{name}.',
      other: 'The inspector has decided on %{count} of your lands.',
    },
  },
};
