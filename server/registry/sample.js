import { scriptOf } from '../../domain/soundKey.js';
import { loadActor } from '../accounts/actor.js';
import createAccount from '../accounts/createAccount.js';
import { performChange } from '../records/performChange.js';

const NEIGHBOURS = [
  'Kamala Herath',
  'පියදාස ගුණවර්ධන',
  'முத்துலட்சுமி ராமன்',
  'Chandra Weerasinghe',
  'සෝමාවතී මැණිකේ',
  'சிவகுமார் பெருமாள்',
  'Ajith Rathnayake',
];

const bookNo = (number) => String(number).padStart(4, '0');

const addAskingGrower = async ({ tx, secret, users, centers }) => {
  const { district, passwordHash } = users.grower;
  const person = { name: 'Indrani Mallika', phone: '0771000008', role: 'grower', language: 'si' };
  const { id } = await createAccount(tx, secret, { ...person, district, passwordHash });
  await performChange(tx, await loadActor(tx, id), {
    kind: 'joinRequests',
    op: 'create',
    id: 'sample-join',
    fields: { centerId: centers.main.id },
  });
};

export default async ({ tx, secret, users, centers, create }) => {
  const place = (account, { id: centerId, factoryId, dealerId }) =>
    tx.update('growers', users[account].growerId, {
      centerId,
      factoryId,
      dealerId,
      leafBookNo: bookNo(101),
    });

  const growers = {
    main: await place('grower', centers.main),
    b: await place('growerB', centers.b),
    neighbours: [],
  };
  for (const [index, name] of NEIGHBOURS.entries()) {
    const grower = {
      name,
      language: scriptOf(name),
      centerId: centers.main.id,
      leafBookNo: bookNo(102 + index),
    };
    growers.neighbours.push(await create('dealer', 'growers', grower));
  }
  await create('factory', 'growers', {
    name: 'Padma Kumari',
    centerId: centers.other.id,
    leafBookNo: bookNo(201),
  });
  await addAskingGrower({ tx, secret, users, centers });
  return { growers };
};
