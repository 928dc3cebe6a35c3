/** Two queries of the grower's: one that led to a correction, and one still unanswered. */
export default async ({ tx, growers, create, change }) => {
  const [latest, earlier] = await tx.find('weighings', { growerId: growers.main.id }, (query) =>
    query.orderBy('at', 'desc').limit(2),
  );
  const ask = ({ id, at }, question) =>
    create('grower', 'weighingQueries', { weighingId: id, createdAt: at, question });

  const answered = await ask(earlier, 'I was told grade B at the scale. Why does my book say A?');
  await change('dealer', 'weighings', 'void', earlier.id, {
    reason: 'Wrong grade entered',
    replacement: { ...earlier, id: 'sample-regraded', grade: 'B' },
  });
  await change('dealer', 'weighingQueries', 'answer', answered.id, {
    answer: 'You are right. I have entered it again with the right grade.',
  });
  await ask(latest, 'It did not rain that day. Why was water deducted?');
};
